import { launchContext, readStoredPeople } from '../../../test/context';
import { deletePeople } from '../people/deletePeople';
import { importContacts } from './importContacts';

let context;
let services;

/** Adds an address book entry whose ID is its name. */
function addContact(name, image) {
  const photoUri = image && services.temporaryFiles.createFile(image).uri;
  services.contacts.addressBook.push({ id: name, name, photoUri });
  return photoUri;
}

async function readStoredNames() {
  return (await readStoredPeople(services)).map(person => person.name);
}

beforeEach(async () => {
  context = await launchContext();
  services = context.services;
});

test('a person is saved with the contact ID and the chosen tags', async () => {
  addContact('Ana');
  await importContacts(context, ['Ana'], { groups: { tags: ['Design'] } });
  expect(await readStoredPeople(services)).toMatchObject([
    { name: 'Ana', source: 'contact', contactId: 'Ana', tags: ['Design'] },
  ]);
});

test('a surname-only contact among three imports with the others', async () => {
  const names = ['Ana Silva', 'Okonjo', '王芳'];
  names.forEach(name => addContact(name));
  await importContacts(context, names);
  expect(await readStoredNames()).toEqual(names);
});

test('a photo is stored as a square of at most 1024 pixels', async () => {
  addContact('Ana', { width: 1500, height: 2000 });
  await importContacts(context, ['Ana']);
  expect([...services.photoStore.photos.values()]).toMatchObject([
    { width: 1024, height: 1024 },
  ]);
});

test('temporary copies are deleted and the original photo is not', async () => {
  const photoUri = addContact('Ana', { width: 320, height: 320 });
  await importContacts(context, ['Ana']);
  expect([...services.temporaryFiles.files.keys()]).toEqual([photoUri]);
});

test('an unreadable photo still imports the name and is reported', async () => {
  addContact('Ana', { isUnreadable: true });
  addContact('Bo');
  expect(await importContacts(context, ['Ana', 'Bo'])).toEqual({
    addedCount: 2,
    skippedCount: 0,
    namesWithoutPhoto: ['Ana'],
  });
});

test.each([
  ['has no name', ''],
  ['has a name over the limit', 'a'.repeat(81)],
])('a contact that %s is reported as skipped', async (_, name) => {
  addContact(name);
  addContact('Bo');
  expect(await importContacts(context, [name, 'Bo'])).toMatchObject({
    addedCount: 1,
    skippedCount: 1,
  });
});

test('a contact that no longer exists is reported as skipped', async () => {
  expect(await importContacts(context, ['Ana'])).toMatchObject({
    addedCount: 0,
    skippedCount: 1,
  });
});

test('importing three times gives one person', async () => {
  addContact('Ana');
  for (let attempt = 0; attempt < 3; attempt += 1) {
    await importContacts(context, ['Ana']);
  }
  expect(await readStoredNames()).toEqual(['Ana']);
});

test('three overlapping imports give one person', async () => {
  addContact('Ana', { width: 320, height: 320 });
  await Promise.all([1, 2, 3].map(() => importContacts(context, ['Ana'])));
  expect(await readStoredNames()).toEqual(['Ana']);
});

test('two contacts with the same name give two people', async () => {
  addContact('Ana');
  services.contacts.addressBook.push({ id: 'other', name: 'Ana' });
  await importContacts(context, ['Ana', 'other']);
  expect(await readStoredNames()).toEqual(['Ana', 'Ana']);
});

test('a deleted person can be imported again', async () => {
  addContact('Ana');
  await importContacts(context, ['Ana']);
  await deletePeople(context, [...context.store.getState().people.keys()]);
  expect((await importContacts(context, ['Ana'])).addedCount).toBe(1);
});

test('progress is reported after each contact', async () => {
  ['Ana', 'Bo'].forEach(name => addContact(name));
  const onProgress = jest.fn();
  await importContacts(context, ['Ana', 'Bo'], { onProgress });
  expect(onProgress.mock.calls).toEqual([[1], [2]]);
});

test('an import that is aborted midway adds no one', async () => {
  ['Ana', 'Bo'].forEach(name => addContact(name));
  const controller = new AbortController();
  await importContacts(context, ['Ana', 'Bo'], {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });
  expect(await readStoredNames()).toEqual([]);
});

test('more than 300 contacts are refused before any is read', async () => {
  await expect(importContacts(context, Array(301).fill('Ana'))).rejects.toThrow(
    RangeError,
  );
  expect(services.contacts.getContact).not.toHaveBeenCalled();
});
