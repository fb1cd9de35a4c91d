import {
  createPhotoUri,
  launchContext,
  readStoredPeople,
  seedPerson,
} from '../../../test/context';
import { deleteAllData } from './deleteAllData';

test('removes every row and photo', async () => {
  const context = await launchContext();
  await seedPerson(context, { name: 'Ana', photoUri: createPhotoUri(context) });
  await deleteAllData(context);
  expect(await context.services.keyValueStore.getAllKeys()).toEqual([]);
  expect(await context.services.photoStore.listPhotos()).toEqual([]);
});

test('a person saved after an interrupted purge survives the next launch', async () => {
  const context = await launchContext();
  await seedPerson(context, { name: 'Ana' });
  jest
    .spyOn(context.services.keyValueStore, 'removeMany')
    .mockRejectedValueOnce(new Error('I/O error'));
  await deleteAllData(context);
  await seedPerson(context, { name: 'Bo' });
  expect(await readStoredPeople(context.services)).toMatchObject([
    { name: 'Bo' },
  ]);
});
