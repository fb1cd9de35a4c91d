import { screen } from '@testing-library/react-native';
import {
  KENYA,
  PERU,
  readStoredItems,
  renderPackDetail,
} from '../../../test/packs';
import {
  flushUpdates,
  pressInDialog,
  press,
  typeText,
} from '../../../test/renderApp';

async function previewList(text, savedItems) {
  const services = await renderPackDetail(savedItems);
  await press('Paste a list');
  await typeText('Your list', text);
  await press('Preview');
  return services;
}

async function saveList(services) {
  await press(/^Save \d+ item/);
  return readStoredItems(services);
}

test('the preview saves nothing', async () => {
  const services = await previewList('Peru,Lima');
  expect(await readStoredItems(services)).toEqual([]);
});

test('an unticked row is not saved', async () => {
  const services = await previewList('Land,Stadt\nPeru,Lima');
  await press('Line 1, Land, Stadt');
  expect(await saveList(services)).toMatchObject([PERU]);
});

test('a bad row is named by its line number', async () => {
  await previewList('Peru,Lima\n\nKenya');
  expect(screen.getByText(/^Line 3 won't be saved/)).toBeVisible();
  expect(screen.getByText('No answer on this line')).toBeVisible();
});

test('an item that the pack already has starts unticked', async () => {
  const services = await previewList('Peru,Lima\nKenya,Nairobi', [PERU]);
  expect(await saveList(services)).toMatchObject([PERU, KENYA]);
});

test('a row with a warning can be ticked', async () => {
  const services = await previewList('front,back');
  await press(/Looks like a header/);
  expect(await saveList(services)).toMatchObject([{ prompt: 'front' }]);
});

test('prompt and answer can be swapped', async () => {
  const services = await previewList('Lima,Peru');
  await press('Swap prompt and answer');
  expect(await saveList(services)).toMatchObject([PERU]);
});

test('the columns of a wider table can be chosen', async () => {
  const services = await previewList('1\tPeru\tLima');
  await press('Prompt column 2');
  await press('Answer column 3');
  expect(await saveList(services)).toMatchObject([PERU]);
});

test('another separator can be chosen', async () => {
  const services = await previewList('cat,gato; minino');
  await press('Comma');
  expect(await saveList(services)).toMatchObject([{ answer: 'gato; minino' }]);
});

test('going back from the preview keeps the text', async () => {
  await previewList('Peru,Lima');
  await press('Back');
  expect(screen.getByLabelText('Your list')).toHaveDisplayValue('Peru,Lima');
});

test('a list over the limit says where to split it', async () => {
  await previewList('a,b\n'.repeat(301));
  expect(screen.getByText(/Paste line 301 onwards separately/)).toBeVisible();
});

test('a failed write can be retried from the preview', async () => {
  const services = await previewList('Peru,Lima');
  services.keyValueStore.failNextWrite();
  await saveList(services);
  expect(await saveList(services)).toMatchObject([PERU]);
});

test('a slow save closes no other screen after the list was left', async () => {
  const services = await previewList('Peru,Lima');
  const releaseWrites = services.keyValueStore.blockWrites();
  await press('Save 1 item');
  await press('Back');
  await press('Close');
  await pressInDialog('Discard');
  releaseWrites();
  await flushUpdates();
  expect(screen.getByLabelText('Peru, Lima, Box 1')).toBeVisible();
});
