import type { PermissionStatus } from './device';

export type ContactsPermissionStatus = PermissionStatus | 'limited';

export interface Contact {
  id: string;
  /** Empty when the address book entry has no name. */
  name: string;
  /** Readable until `clearCache` is called. */
  photoUri?: string;
}

/** Read-only access to the address book. */
export interface Contacts {
  getPermissionStatus(): Promise<ContactsPermissionStatus>;
  requestPermission(): Promise<ContactsPermissionStatus>;
  /** Rejects without reading anything unless access is granted or limited. */
  listContacts(): Promise<Contact[]>;
  /** Looks `id` up in the latest result of `listContacts`. */
  getContact(id: string): Promise<Contact | undefined>;
  /**
   * Drops the listed contacts and deletes the app's copies of their photos,
   * including those of earlier runs. It needs no permission and never rejects.
   */
  clearCache(): Promise<void>;
}
