import { Platform } from 'react-native';
import addressBook from 'react-native-contacts';
import { check, request } from 'react-native-permissions';
import {
  CachesDirectoryPath,
  createFile,
  listFileUris,
  resetFileSystem,
} from '../../../test/native/fileSystem';
import { createContacts } from './contacts';

// Only `getAll` exists here, so any other address book call fails the test.
jest.mock('react-native-contacts', () => ({ getAll: jest.fn() }));
jest.mock('react-native-fs', () => require('../../../test/native/fileSystem'));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

/** The shape from `contactToDictionary` in RCTContacts.mm. */
const IOS_ENTRY = {
  recordID: 'A1:ABPerson',
  givenName: '',
  middleName: '',
  familyName: '',
  company: '',
  emailAddresses: [],
  phoneNumbers: [{ label: 'mobile', number: '555 0100' }],
  thumbnailPath: '',
};

/** The shape from `toMap` in ContactsProvider.java. */
function createAndroidEntry(fields) {
  return {
    ...IOS_ENTRY,
    recordID: '7',
    displayName: null,
    ...fields,
    givenName: fields.givenName ?? fields.displayName ?? null,
  };
}

async function convertEntry(entry) {
  addressBook.getAll.mockResolvedValue([entry]);
  const [contact] = await createContacts().listContacts();
  return contact;
}

function createCacheFile(name) {
  return createFile(`${CachesDirectoryPath}/${name}`);
}

beforeEach(() => {
  jest.clearAllMocks();
  check.mockResolvedValue('granted');
  resetFileSystem();
});

describe('permission', () => {
  test.each([
    ['granted', 'granted'],
    ['limited', 'limited'],
    ['denied', 'undetermined'],
    ['blocked', 'denied'],
    ['unavailable', 'denied'],
  ])('the result %s is the status %s', async (result, expected) => {
    check.mockResolvedValue(result);
    expect(await createContacts().getPermissionStatus()).toBe(expected);
  });

  test('only read access is requested', async () => {
    await createContacts().requestPermission();
    expect(request.mock.calls).toEqual([
      [
        Platform.OS === 'ios'
          ? 'ios.permission.CONTACTS'
          : 'android.permission.READ_CONTACTS',
      ],
    ]);
  });

  test('a refusal stays denied when Android is checked again', async () => {
    check.mockResolvedValue('denied');
    const contacts = createContacts();
    await contacts.requestPermission();
    expect(await contacts.getPermissionStatus()).toBe('denied');
  });

  test('listing without access rejects before the address book is read', async () => {
    check.mockResolvedValue('blocked');
    await expect(createContacts().listContacts()).rejects.toThrow('"denied"');
    expect(addressBook.getAll).not.toHaveBeenCalled();
  });
});

describe('entries', () => {
  test('only the ID, name and photo are kept', async () => {
    expect(
      await convertEntry({
        ...IOS_ENTRY,
        givenName: '芳',
        familyName: '王',
        thumbnailPath: '/App Data/Caches/rncontacts_A1.png',
      }),
    ).toEqual({
      id: 'A1:ABPerson',
      name: '王芳',
      photoUri: 'file:///App%20Data/Caches/rncontacts_A1.png',
    });
  });

  test('a content URI is passed on unchanged', async () => {
    const thumbnailPath = 'content://com.android.contacts/display_photo/3';
    const contact = await convertEntry(createAndroidEntry({ thumbnailPath }));
    expect(contact.photoUri).toBe(thumbnailPath);
  });

  test('an empty thumbnail path means no photo', async () => {
    expect((await convertEntry(IOS_ENTRY)).photoUri).toBeUndefined();
  });

  test('a surname-only Android entry does not repeat the surname', async () => {
    const entry = createAndroidEntry({
      displayName: 'Okonjo',
      familyName: 'Okonjo',
    });
    expect((await convertEntry(entry)).name).toBe('Okonjo');
  });

  test('a company entry is named after the company', async () => {
    const entry = { ...IOS_ENTRY, company: 'Corner Bakery' };
    expect((await convertEntry(entry)).name).toBe('Corner Bakery');
  });

  test.each([
    ['an iOS entry without name parts', IOS_ENTRY],
    [
      'an Android entry with null fields',
      createAndroidEntry({ company: null }),
    ],
    ['a phone number', createAndroidEntry({ displayName: '+44 555 0100' })],
    [
      'an email address',
      createAndroidEntry({
        displayName: 'ana@example.com',
        emailAddresses: [{ label: 'home', email: 'ana@example.com' }],
      }),
    ],
  ])('%s gives an empty name', async (_, entry) => {
    expect((await convertEntry(entry)).name).toBe('');
  });

  test('getContact is served from the listed contacts', async () => {
    addressBook.getAll.mockResolvedValue([{ ...IOS_ENTRY, givenName: 'Ana' }]);
    const contacts = createContacts();
    await contacts.listContacts();
    expect(await contacts.getContact('A1:ABPerson')).toMatchObject({
      name: 'Ana',
    });
  });
});

describe('clearCache', () => {
  test('deletes the thumbnails of an earlier run and no other file', async () => {
    createCacheFile('rncontacts_A1.png');
    const otherUri = createCacheFile('other.png');
    await createContacts().clearCache();
    expect(listFileUris()).toEqual([otherUri]);
  });

  test('deletes the thumbnails that a pending getAll writes', async () => {
    addressBook.getAll.mockImplementation(async () => {
      await new Promise(resolve => setImmediate(resolve));
      createCacheFile('rncontacts_A1.png');
      return [IOS_ENTRY];
    });
    const contacts = createContacts();
    await Promise.all([contacts.listContacts(), contacts.clearCache()]);
    expect(listFileUris()).toEqual([]);
  });

  test('drops the listed contacts', async () => {
    addressBook.getAll.mockResolvedValue([IOS_ENTRY]);
    const contacts = createContacts();
    await contacts.listContacts();
    await contacts.clearCache();
    expect(await contacts.getContact('A1:ABPerson')).toBeUndefined();
  });

  test('resolves when the cache directory does not exist', async () => {
    await expect(createContacts().clearCache()).resolves.toBeUndefined();
  });
});
