import {
  commitChanges,
  createPhotoUri,
  launchContext,
  readStoredTables,
} from '../../../test/context';
import { KENYA, PERU, readStoredItems, seedPack } from '../../../test/packs';
import { addPackItems } from './addPackItems';
import { createPack } from './createPack';
import { deletePack } from './deletePack';
import { deletePackItem } from './deletePackItem';
import { renamePack } from './renamePack';
import { updatePackItem } from './updatePackItem';

let context;
let services;

function seedImagePack() {
  const photoUri = createPhotoUri(context);
  return seedPack(context, [{ prompt: '', answer: 'Oak', photoUri }]);
}

beforeEach(async () => {
  context = await launchContext();
  services = context.services;
});

describe('createPack', () => {
  test('the title is trimmed', async () => {
    await createPack(context, { title: '  World  capitals ' });
    const { packs } = await readStoredTables(services);
    expect([...packs.values()]).toMatchObject([{ title: 'World capitals' }]);
  });

  test.each([' ', 'a'.repeat(81)])('the title %j is refused', async title => {
    await expect(createPack(context, { title })).rejects.toThrow();
  });
});

test('renamePack changes only the title', async () => {
  const { pack } = await seedPack(context);
  await renamePack(context, pack.id, { title: 'Cities' });
  const { packs } = await readStoredTables(services);
  expect(packs.get(pack.id)).toEqual({ ...pack, title: 'Cities' });
});

describe('addPackItems', () => {
  test('a new item is in box 1 and due now', async () => {
    const { items } = await seedPack(context, [PERU]);
    const { cardStates } = await readStoredTables(services);
    expect(cardStates.get(items[0].id)).toMatchObject({
      itemType: 'packItem',
      box: 1,
      dueAt: services.clock.getNow().toISOString(),
    });
  });

  test('items are appended after the last one, also after a deletion', async () => {
    const { pack, items } = await seedPack(context, [PERU, KENYA]);
    await deletePackItem(context, items[0].id);
    await addPackItems(context, pack.id, [PERU]);
    expect(await readStoredItems(services)).toMatchObject([
      { ...KENYA, position: 1 },
      { ...PERU, position: 2 },
    ]);
  });

  test.each([
    ['no answer', { prompt: 'Chad', answer: ' ' }],
    ['neither prompt nor image', { prompt: '', answer: 'Lima' }],
  ])('a batch with an item that has %s saves nothing', async (_, draft) => {
    await expect(seedPack(context, [PERU, draft])).rejects.toThrow();
    expect(await readStoredItems(services)).toEqual([]);
  });

  test('more than 300 items are refused', async () => {
    await expect(seedPack(context, Array(301).fill(PERU))).rejects.toThrow(
      RangeError,
    );
  });

  test('a deleted pack accepts no items', async () => {
    const { pack } = await seedPack(context);
    await deletePack(context, pack.id);
    await expect(addPackItems(context, pack.id, [PERU])).rejects.toThrow(
      pack.id,
    );
  });
});

describe('updatePackItem', () => {
  test('progress is kept', async () => {
    const [{ id }] = (await seedPack(context, [PERU])).items;
    const card = { ...context.store.getState().cardStates.get(id), box: 4 };
    await commitChanges(context, { put: { cardStates: [card] } });
    await updatePackItem(context, id, KENYA);
    expect((await readStoredTables(services)).cardStates.get(id)).toEqual(card);
  });

  test('removing the image deletes its file', async () => {
    const { items } = await seedImagePack();
    await updatePackItem(context, items[0].id, PERU, null);
    expect(services.photoStore.photos.size).toBe(0);
  });

  test('the image of an item without prompt text cannot be removed', async () => {
    const [item] = (await seedImagePack()).items;
    await expect(
      updatePackItem(context, item.id, item, null),
    ).rejects.toThrow();
    expect(services.photoStore.photos.size).toBe(1);
  });
});

test.each([
  ['deletePack', ({ pack }) => deletePack(context, pack.id)],
  ['deletePackItem', ({ items }) => deletePackItem(context, items[0].id)],
])('%s removes the item, its card state and its image', async (_, remove) => {
  const seededPack = await seedImagePack();
  await remove(seededPack);
  const keys = [...services.keyValueStore.rows.keys()];
  expect(keys.join()).not.toContain(seededPack.items[0].id);
  expect(services.photoStore.photos.size).toBe(0);
});

test('deletePack keeps the items of other packs', async () => {
  const { pack } = await seedPack(context, [PERU]);
  await seedPack(context, [KENYA], 'Africa');
  await deletePack(context, pack.id);
  expect(await readStoredItems(services)).toMatchObject([KENYA]);
});
