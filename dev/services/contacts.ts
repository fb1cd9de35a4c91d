import type { Contacts } from '../../src/services/contacts';
import { createPreviewPermission } from '../conditions';
import { createSampleName } from '../samples/names';

const CONTACT_COUNT = 5000;

const addressBook = Array.from({ length: CONTACT_COUNT }, (_, index) => ({
  id: `contact-${index}`,
  name: createSampleName(index),
}));

export const contacts: Contacts = {
  ...createPreviewPermission('contacts'),
  listContacts: async () => addressBook,
  getContact: async id => addressBook.find(contact => contact.id === id),
};
