import {
  indexContacts,
  type Indexed,
} from '../../domain/contacts/contactSearch';
import type { Contact } from '../../services/contacts';
import type { AppContext } from '../appContext';

export interface ContactList {
  /** The contacts that have a name, sorted. */
  contacts: readonly Indexed<Contact>[];
  namelessCount: number;
}

/** Reads the address book without blocking a frame. Rejects once `signal` is aborted. */
export async function loadContactList(
  { services }: AppContext,
  signal: AbortSignal,
): Promise<ContactList> {
  const allContacts = await services.contacts.listContacts();
  const contacts = await indexContacts(
    allContacts.filter(contact => contact.name !== ''),
    async () => {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      if (signal.aborted) {
        throw new Error('loadContactList was aborted.');
      }
    },
  );
  return { contacts, namelessCount: allContacts.length - contacts.length };
}
