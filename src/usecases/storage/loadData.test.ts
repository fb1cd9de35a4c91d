import {
  commitChanges,
  createPhotoUri,
  launchContext,
  seedPerson,
} from '../../../test/context';
import { buildSearchKey } from '../../domain/search';
import { updateSettings } from '../settings/updateSettings';

async function createStoredPerson() {
  const context = await launchContext();
  const person = await seedPerson(
    context,
    { name: 'Ana', photoUri: createPhotoUri(context) },
    { box: 4 },
  );
  const { services } = context;
  return { context, services, person, rows: services.keyValueStore.rows };
}

describe.each([
  ['truncated JSON', '{"id":'],
  ['an empty string', ''],
  ['the wrong shape', '{"id":5}'],
])('a person stored as %s', (_, corruptValue) => {
  async function launchWithCorruptPerson() {
    const stored = await createStoredPerson();
    await seedPerson(stored.context, { name: 'Bo' });
    stored.rows.set(`people:${stored.person.id}`, corruptValue);
    const rowsBeforeLaunch = new Map(stored.rows);
    const { store } = await launchContext(stored.services);
    return { ...stored, rowsBeforeLaunch, state: store.getState() };
  }

  test('is counted while the rest opens', async () => {
    const { state } = await launchWithCorruptPerson();
    expect([...state.people.values()]).toMatchObject([{ name: 'Bo' }]);
    expect(state.quarantineCount).toBe(1);
  });

  test('keeps its row and card state', async () => {
    const { rows, rowsBeforeLaunch } = await launchWithCorruptPerson();
    expect(rows).toEqual(rowsBeforeLaunch);
  });

  test('keeps its photo', async () => {
    const { services, person } = await launchWithCorruptPerson();
    expect(await services.photoStore.listPhotos()).toEqual([
      person.photoFileName,
    ]);
  });
});

test('a person whose card state is corrupt starts in box 1', async () => {
  const { services, person, rows } = await createStoredPerson();
  rows.set(`cardStates:${person.id}`, '{');
  const { store } = await launchContext(services);
  expect(store.getState().cardStates.get(person.id).box).toBe(1);
});

test('a corrupt row is copied before its key is written again', async () => {
  const { services, rows } = await createStoredPerson();
  rows.set('settings:current', '{"lang');
  await updateSettings(await launchContext(services), { theme: 'dark' });
  expect(rows.get('quarantine:settings:current')).toBe('{"lang');
});

test('the items of a corrupt pack stay reachable', async () => {
  const { context, services, rows } = await createStoredPerson();
  const item = {
    id: 'item',
    packId: 'pack',
    prompt: 'Peru',
    answer: 'Lima',
    position: 0,
  };
  await commitChanges(context, { put: { packItems: [item] } });
  rows.set('packs:pack', '{');
  const { packs, packItems } = (await launchContext(services)).store.getState();
  expect(packs.has(packItems.get('item').packId)).toBe(true);
});

test('a failed read deletes no photo', async () => {
  const { services, person } = await createStoredPerson();
  jest
    .spyOn(services.keyValueStore, 'getAllKeys')
    .mockRejectedValue(new Error('I/O error'));
  await launchContext(services);
  expect(await services.photoStore.listPhotos()).toEqual([
    person.photoFileName,
  ]);
});

test('writes are refused after a failed read', async () => {
  const { services } = await createStoredPerson();
  jest
    .spyOn(services.keyValueStore, 'getAllKeys')
    .mockRejectedValue(new Error('I/O error'));
  await expect(
    updateSettings(await launchContext(services), { theme: 'dark' }),
  ).rejects.toThrow('readFailed');
});

test('data of a newer format is left unchanged', async () => {
  const { services, rows } = await createStoredPerson();
  rows.set('meta:formatVersion', '2').set('people:deleted', 'null');
  const rowsBeforeLaunch = new Map(rows);
  await launchContext(services);
  expect(rows).toEqual(rowsBeforeLaunch);
});

test('launch reads no review log', async () => {
  const { context, services, person } = await createStoredPerson();
  await commitChanges(context, {
    put: { reviewLogs: [{ itemId: person.id, reviews: [] }] },
  });
  const getMany = jest.spyOn(services.keyValueStore, 'getMany');
  await launchContext(services);
  expect(getMany.mock.calls.flat(2)).not.toContain(`reviewLogs:${person.id}`);
});

test('launch deletes temporary files', async () => {
  const { services } = await createStoredPerson();
  await launchContext(services);
  expect(services.temporaryFiles.files.size).toBe(0);
});

test('a search key of another version is rebuilt and stored', async () => {
  const { context, services, person, rows } = await createStoredPerson();
  const searchKey = { version: 0, names: '', details: '', sortKey: '' };
  await commitChanges(context, { put: { people: [{ ...person, searchKey }] } });
  await launchContext(services);
  expect(JSON.parse(rows.get(`people:${person.id}`)).searchKey).toEqual(
    buildSearchKey(person),
  );
});
