import type { Contact, Contacts } from '../../src/services/contacts';
import {
  conditions,
  createPreviewPermission,
  waitForLatency,
} from '../conditions';
import { createSampleName } from '../samples/names';
import { createPortraitUri } from '../samples/portraits';

const CONTACT_COUNT = 5000;
/** Every third contact has no photo. */
const PHOTO_PERIOD = 3;
const PORTRAIT_COUNT = 100;

const SPECIAL_CONTACTS: Contact[] = [
  { id: 'nameless', name: '' },
  { id: 'surname-only', name: 'Abernathy' },
  {
    id: 'unreadable-photo',
    name: 'Adrian Blurry',
    photoUri: 'data:image/jpeg;base64,AAAA',
  },
];

/** The number of distinct Latin sample names. */
const NAME_PERIOD = 41 * 47;
const SURNAME_SUFFIXES = ['', '-Hale', '-Reyes'];

/** Extends a repeated Latin name, which would be listed next to the original. */
function createContactName(index: number): string {
  const name = createSampleName(index);
  const suffix = SURNAME_SUFFIXES[Math.floor(index / NAME_PERIOD)];
  return name.includes(' ') ? name + suffix : name;
}

function createAddressBook(): Contact[] {
  const portraitUris = Array.from({ length: PORTRAIT_COUNT }, (_, index) =>
    createPortraitUri(`contact-${index}`),
  );
  const sampleContacts = Array.from(
    { length: CONTACT_COUNT - SPECIAL_CONTACTS.length },
    (_, index) => ({
      id: `contact-${index}`,
      name: createContactName(index),
      photoUri:
        index % PHOTO_PERIOD === 1
          ? undefined
          : portraitUris[index % PORTRAIT_COUNT],
    }),
  );
  return [...SPECIAL_CONTACTS, ...sampleContacts];
}

let listedContacts: Contact[] = [];

export const contacts: Contacts = {
  ...createPreviewPermission('contacts'),
  async listContacts() {
    await waitForLatency();
    if (conditions.getState().shouldFailReads) {
      throw new Error('Simulated address book read failure.');
    }
    listedContacts = createAddressBook();
    return listedContacts;
  },
  getContact: async id => listedContacts.find(contact => contact.id === id),
  async clearCache() {
    listedContacts = [];
  },
};
