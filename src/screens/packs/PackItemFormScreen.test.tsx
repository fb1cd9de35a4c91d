import { screen } from '@testing-library/react-native';
import {
  KENYA,
  PERU,
  readStoredItems,
  renderPackDetail,
} from '../../../test/packs';
import {
  flushUpdates,
  press,
  pressInDialog,
  typeText,
} from '../../../test/renderApp';

async function openNewItem() {
  const services = await renderPackDetail();
  await press('Add item');
  return services;
}

async function openSavedItem() {
  const services = await renderPackDetail([PERU]);
  await press('Peru, Lima, Box 1');
  return services;
}

async function typeItem({ prompt, answer }) {
  await typeText('Prompt', prompt);
  await typeText('Answer', answer);
}

async function addPhoto(services) {
  services.photoPicker.queueResult([{ width: 800, height: 800 }]);
  await press('Add photo');
  await press('Choose from library');
  await press('Use this crop');
}

test('a saved item is listed in its pack', async () => {
  await openNewItem();
  await typeItem(PERU);
  await press('Save');
  expect(screen.getByLabelText('Peru, Lima, Box 1')).toBeVisible();
});

test.each([
  ['an answer', { ...PERU, answer: '' }],
  ['a prompt or a photo', { ...PERU, prompt: '' }],
])('an item needs %s', async (_, fields) => {
  await openNewItem();
  await typeItem(fields);
  await press('Save');
  expect(screen.getByText('Fill this in to save')).toBeVisible();
});

test('a photo replaces the prompt text', async () => {
  const services = await openNewItem();
  await addPhoto(services);
  await typeText('Answer', 'Oak');
  await press('Save');
  expect(await readStoredItems(services)).toMatchObject([
    { prompt: '', answer: 'Oak', photoFileName: expect.any(String) },
  ]);
});

test('"Save and add another" carries nothing over to the next item', async () => {
  const services = await openNewItem();
  await typeItem(PERU);
  await addPhoto(services);
  await press('Save and add another');
  expect(screen.getByLabelText('Answer')).toHaveDisplayValue('');
  expect(screen.getByLabelText('Add photo')).toBeVisible();
});

test('"Save and add another" saves each item in order', async () => {
  const services = await openNewItem();
  await typeItem(PERU);
  await press('Save and add another');
  await typeItem(KENYA);
  await press('Save');
  expect(await readStoredItems(services)).toMatchObject([PERU, KENYA]);
});

test('"Done" closes the empty form after "Save and add another"', async () => {
  await openNewItem();
  await typeItem(PERU);
  await press('Save and add another');
  await press('Done');
  expect(screen.getByLabelText('Peru, Lima, Box 1')).toBeVisible();
});

test('a failed write keeps the edits', async () => {
  const services = await openNewItem();
  await typeItem(PERU);
  services.keyValueStore.failNextWrite();
  await press('Save and add another');
  expect(screen.getByLabelText('Answer')).toHaveDisplayValue('Lima');
});

test('an edit replaces the item', async () => {
  const services = await openSavedItem();
  await typeItem(KENYA);
  await press('Save');
  expect(await readStoredItems(services)).toMatchObject([KENYA]);
});

test('an item with unsaved edits can be deleted', async () => {
  await openSavedItem();
  await typeItem(KENYA);
  await press('Delete item');
  await pressInDialog('Delete');
  expect(screen.getByText('No items yet')).toBeVisible();
});

test('a slow save closes no other screen after the form was left', async () => {
  const services = await openNewItem();
  await typeItem(PERU);
  const releaseWrites = services.keyValueStore.blockWrites();
  await press('Save');
  await press('Close');
  await pressInDialog('Discard');
  releaseWrites();
  await flushUpdates();
  expect(screen.getByLabelText('Peru, Lima, Box 1')).toBeVisible();
});
