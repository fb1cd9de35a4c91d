import {
  commitChanges,
  createPhotoUri,
  launchContext,
  readStoredPeople,
  seedPerson,
} from '../../../test/context';
import { MAX_BATCH_SIZE } from '../../domain/limits';
import { addPeople } from '../people/addPeople';
import { deletePeople } from '../people/deletePeople';
import { updatePerson } from '../people/updatePerson';

function createDrafts(count) {
  return Array.from({ length: count }, (_, index) => ({
    name: `Person ${index}`,
    source: 'manual',
  }));
}

test('the store is unchanged while a write is pending', async () => {
  const context = await launchContext();
  context.services.keyValueStore.blockWrites();
  seedPerson(context, { name: 'Ana' });
  await new Promise(setImmediate);
  expect(context.store.getState().people.size).toBe(0);
});

test('a failed write deletes the photo that it saved', async () => {
  const context = await launchContext();
  context.services.keyValueStore.failNextWrite();
  await expect(
    seedPerson(context, { name: 'Ana', photoUri: createPhotoUri(context) }),
  ).rejects.toThrow();
  expect(await context.services.photoStore.listPhotos()).toEqual([]);
});

test('a failed write keeps the photo that it would have replaced', async () => {
  const context = await launchContext();
  const person = await seedPerson(context, {
    name: 'Ana',
    photoUri: createPhotoUri(context),
  });
  context.services.keyValueStore.failNextWrite();
  await expect(
    updatePerson(context, person.id, {}, createPhotoUri(context)),
  ).rejects.toThrow();
  expect(await context.services.photoStore.listPhotos()).toEqual([
    person.photoFileName,
  ]);
});

test('concurrent edits of one person are both kept', async () => {
  const context = await launchContext();
  const { id } = await seedPerson(context, { name: 'Ana' });
  await Promise.all([
    updatePerson(context, id, { note: 'Cycles' }),
    updatePerson(context, id, { tags: ['Choir'] }),
  ]);
  expect(await readStoredPeople(context.services)).toMatchObject([
    { note: 'Cycles', tags: ['Choir'] },
  ]);
});

test('the largest import is one write of fewer than 999 keys', async () => {
  const context = await launchContext();
  const setMany = jest.spyOn(context.services.keyValueStore, 'setMany');
  await addPeople(context, createDrafts(MAX_BATCH_SIZE));
  expect(setMany).toHaveBeenCalledTimes(1);
  expect(Object.keys(setMany.mock.calls[0][0]).length).toBeLessThan(999);
});

test('an import past the limit is refused', async () => {
  const context = await launchContext();
  await expect(
    addPeople(context, createDrafts(MAX_BATCH_SIZE + 1)),
  ).rejects.toThrow('Batch size 301 exceeds 300.');
});

test('deleting a person leaves none of their rows', async () => {
  const context = await launchContext();
  const { id } = await seedPerson(context, { name: 'Ana' });
  await commitChanges(context, {
    put: { reviewLogs: [{ itemId: id, reviews: [] }] },
  });
  await deletePeople(context, [id]);
  expect(await context.services.keyValueStore.getAllKeys()).toEqual([
    'meta:formatVersion',
  ]);
});
