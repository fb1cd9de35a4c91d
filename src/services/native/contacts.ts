import { Mutex } from 'async-mutex';
import { Platform } from 'react-native';
import addressBook, { type Contact as Entry } from 'react-native-contacts';
import { check, PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { formatDisplayName } from '../../domain/contacts/displayName';
import type { Contact, Contacts, ContactsPermissionStatus } from '../contacts';
import { CONTACT_THUMBNAILS, deleteFileGroups } from './temporaryFiles';

const READ_PERMISSION =
  Platform.OS === 'ios'
    ? PERMISSIONS.IOS.CONTACTS
    : PERMISSIONS.ANDROID.READ_CONTACTS;

/**
 * Android copies `displayName` into an empty `givenName`. That value is then
 * the whole name or, for an entry without one, a phone number or an address.
 */
function getEntryName(entry: Entry): string {
  const { displayName, givenName, emailAddresses, company } = entry;
  if (!displayName || givenName !== displayName) {
    return formatDisplayName(entry) || (company?.trim() ?? '');
  }
  const isName =
    /\p{L}/u.test(displayName) &&
    !emailAddresses.some(({ email }) => email === displayName);
  return isName ? formatDisplayName({ givenName }) : '';
}

/** `thumbnailPath` is a `content://` URI on Android, a path on iOS, or empty. */
function getPhotoUri({ thumbnailPath }: Entry): string | undefined {
  return thumbnailPath.startsWith('/')
    ? `file://${encodeURI(thumbnailPath)}`
    : thumbnailPath || undefined;
}

function convertEntry(entry: Entry): Contact {
  return {
    id: entry.recordID,
    name: getEntryName(entry),
    photoUri: getPhotoUri(entry),
  };
}

/**
 * Calls only `getAll` of react-native-contacts: its permission calls, and its
 * single-contact calls under limited access, never settle.
 */
export function createContacts(): Contacts {
  // Makes `clearCache` wait for a `getAll` that is still writing thumbnails.
  const cacheMutex = new Mutex();
  let listedContacts: Contact[] = [];
  // Android's `check` gives the same result before a request and after a refusal.
  let wasRequested = false;

  async function getPermissionStatus(): Promise<ContactsPermissionStatus> {
    const result = await check(READ_PERMISSION);
    if (result === RESULTS.GRANTED || result === RESULTS.LIMITED) {
      return result;
    }
    return result === RESULTS.DENIED && !wasRequested
      ? 'undetermined'
      : 'denied';
  }

  return {
    getPermissionStatus,
    async requestPermission() {
      await request(READ_PERMISSION);
      wasRequested = true;
      return getPermissionStatus();
    },
    listContacts: () =>
      cacheMutex.runExclusive(async () => {
        // Without permission, `getAll` crashes the app on Android.
        const status = await getPermissionStatus();
        if (status !== 'granted' && status !== 'limited') {
          throw new Error(`Cannot list contacts while status is "${status}".`);
        }
        listedContacts = (await addressBook.getAll()).map(convertEntry);
        return listedContacts;
      }),
    getContact: async id => listedContacts.find(contact => contact.id === id),
    clearCache: () =>
      cacheMutex.runExclusive(() => {
        listedContacts = [];
        return deleteFileGroups([CONTACT_THUMBNAILS]);
      }),
  };
}

export const contacts: Contacts = createContacts();
