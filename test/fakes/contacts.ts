import { createFakePermission } from './permission';

/** Push `{ id, name, photoUri? }` entries to `addressBook`. */
export function createFakeContacts() {
  const addressBook = [];
  return {
    ...createFakePermission(),
    addressBook,
    listContacts: jest.fn(async () => [...addressBook]),
    getContact: jest.fn(async id =>
      addressBook.find(contact => contact.id === id),
    ),
    clearCache: jest.fn(async () => {}),
  };
}
