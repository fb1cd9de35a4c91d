import { screen } from '@testing-library/react-native';
import { commitChanges } from '../../../test/context';
import { KENYA, PERU, seedPack } from '../../../test/packs';
import {
  flushUpdates,
  press,
  renderApp,
  typeText,
} from '../../../test/renderApp';

async function openNewPackSheet() {
  const services = await renderApp();
  await press('Packs');
  await press('New pack');
  return services;
}

test('a pack shows its due count and progress', async () => {
  await renderApp(async context => {
    const { items } = await seedPack(context, [PERU, KENYA]);
    const card = context.store.getState().cardStates.get(items[0].id);
    const dueAt = '2030-01-01T00:00:00.000Z';
    await commitChanges(context, {
      put: { cardStates: [{ ...card, box: 5, dueAt }] },
    });
  });
  await press('Packs');
  expect(
    screen.getByLabelText('Capitals, 2 items, 1 due, 1 slipping, 1 solid'),
  ).toBeVisible();
});

test('a new pack opens once it is created', async () => {
  await openNewPackSheet();
  await typeText('Title', 'Capitals');
  await press('Create pack');
  expect(screen.getByText('No items yet')).toBeVisible();
});

test('closing the sheet during a slow write still opens the new pack', async () => {
  const services = await openNewPackSheet();
  await typeText('Title', 'Capitals');
  const releaseWrites = services.keyValueStore.blockWrites();
  await press('Create pack');
  await press('Close');
  releaseWrites();
  await flushUpdates();
  expect(screen.getByText('No items yet')).toBeVisible();
});

test('a title is required', async () => {
  await openNewPackSheet();
  await press('Create pack');
  expect(screen.getByText('Fill this in to save')).toBeOnTheScreen();
});

test('a failed write keeps the title', async () => {
  const services = await openNewPackSheet();
  await typeText('Title', 'Capitals');
  services.keyValueStore.failNextWrite();
  await press('Create pack');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Capitals');
});

test('a typed title survives closing the sheet', async () => {
  await openNewPackSheet();
  await typeText('Title', 'Capitals');
  await press('Close');
  await press('New pack');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Capitals');
});
