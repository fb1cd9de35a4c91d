import type { SearchKey } from '../../domain/records';
import { buildSearchKey } from '../../domain/search';
import type { Contact } from '../../services/contacts';
import type { AppContext } from '../appContext';

/** Half a frame. A time limit suits any phone and script; a fixed count does not. */
export const TIME_SLICE_MS = 8;

export interface SearchableContact extends Contact {
  searchKey: SearchKey;
}

export interface ContactList {
  /** The contacts that have a name, sorted like the People list. */
  contacts: readonly SearchableContact[];
  namelessCount: number;
}

async function yieldToEventLoop(signal: AbortSignal): Promise<void> {
  await new Promise<void>(resolve => setTimeout(resolve, 0));
  if (signal.aborted) {
    throw new Error('loadContactList was aborted through its signal.');
  }
}

/** Reads the address book and builds its search keys in time slices. */
export async function loadContactList(
  { services }: AppContext,
  signal: AbortSignal,
): Promise<ContactList> {
  const allContacts = await services.contacts.listContacts();
  const contacts: SearchableContact[] = [];
  let sliceDeadline = 0;
  for (const contact of allContacts) {
    if (Date.now() >= sliceDeadline) {
      await yieldToEventLoop(signal);
      sliceDeadline = Date.now() + TIME_SLICE_MS;
    }
    if (contact.name !== '') {
      contacts.push({ ...contact, searchKey: buildSearchKey(contact) });
    }
  }
  await yieldToEventLoop(signal);
  contacts.sort((first, second) =>
    first.searchKey.sortKey < second.searchKey.sortKey ? -1 : 1,
  );
  return { contacts, namelessCount: allContacts.length - contacts.length };
}
