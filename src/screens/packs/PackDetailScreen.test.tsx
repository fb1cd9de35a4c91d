import { screen } from '@testing-library/react-native';
import { PERU, readStoredItems, renderPackDetail } from '../../../test/packs';
import {
  flushUpdates,
  press,
  pressInDialog,
  typeText,
} from '../../../test/renderApp';

async function chooseMenuAction(label) {
  const services = await renderPackDetail([PERU]);
  await press('Pack options');
  await press(label);
  return services;
}

test('a renamed pack has its new title in the list', async () => {
  await chooseMenuAction('Rename pack');
  await typeText('Title', 'Cities');
  await press('Save');
  await press('Back');
  expect(screen.getByText('Cities')).toBeVisible();
});

test('deleting the only pack returns to the empty list', async () => {
  await chooseMenuAction('Delete pack');
  await pressInDialog('Delete');
  expect(screen.getByText('No packs yet')).toBeVisible();
});

test('cancelling the deletion keeps the items', async () => {
  const services = await chooseMenuAction('Delete pack');
  await pressInDialog('Cancel');
  expect(await readStoredItems(services)).toHaveLength(1);
});

test('a slow deletion does not leave the Packs tab after the pack was left', async () => {
  const services = await chooseMenuAction('Delete pack');
  const releaseWrites = services.keyValueStore.blockWrites();
  await pressInDialog('Delete');
  await press('Back');
  releaseWrites();
  await flushUpdates();
  expect(screen.getByText('No packs yet')).toBeVisible();
});
