import type { PermissionStatus } from './device';

export type ContactsPermissionStatus = PermissionStatus | 'limited';

export interface Contact {
  id: string;
  /** Empty when the address book entry has no name. */
  name: string;
  photoUri?: string;
}

/** Read-only access to the address book. */
export interface Contacts {
  getPermissionStatus(): Promise<ContactsPermissionStatus>;
  requestPermission(): Promise<ContactsPermissionStatus>;
  listContacts(): Promise<Contact[]>;
  getContact(id: string): Promise<Contact | undefined>;
}
