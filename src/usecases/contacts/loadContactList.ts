import type { SearchKey } from '../../domain/records';
import { buildSearchKey } from '../../domain/search';
import type { Contact } from '../../services/contacts';
import type { AppContext } from '../appContext';
import { mapInTimeSlices, yieldToEventLoop } from '../timeSlices';

export interface SearchableContact extends Contact {
  searchKey: SearchKey;
}

export interface ContactList {
  /** The contacts that have a name, sorted like the People list. */
  contacts: readonly SearchableContact[];
  namelessCount: number;
}

/** Reads the address book and builds its search keys in time slices. */
export async function loadContactList(
  { services }: AppContext,
  signal: AbortSignal,
): Promise<ContactList> {
  const allContacts = await services.contacts.listContacts();
  const contacts = await mapInTimeSlices(
    allContacts.filter(contact => contact.name !== ''),
    contact => ({ ...contact, searchKey: buildSearchKey(contact) }),
    signal,
  );
  await yieldToEventLoop(signal);
  contacts.sort((first, second) =>
    first.searchKey.sortKey < second.searchKey.sortKey ? -1 : 1,
  );
  return { contacts, namelessCount: allContacts.length - contacts.length };
}
