import { screen } from '@testing-library/react-native';
import { createOnboardedContext, seedPerson } from '../../../test/context';
import {
  launchApp,
  press,
  pressInDialog,
  renderApp,
  restartApp,
} from '../../../test/renderApp';

async function launchWithFailedRead() {
  const context = await createOnboardedContext();
  await seedPerson(context, { name: 'Ana' });
  jest
    .spyOn(context.services.keyValueStore, 'getMany')
    .mockRejectedValueOnce(new Error('I/O error'));
  await launchApp(context.services);
}

function renderWithRow(key, value) {
  return renderApp(({ services }) =>
    services.keyValueStore.rows.set(key, value),
  );
}

test('a failed read shows an error instead of an empty app', async () => {
  await launchWithFailedRead();
  expect(screen.getByText("Couldn't open your data")).toBeVisible();
  expect(screen.queryByLabelText('People')).toBeNull();
});

test('Retry opens the data after a failed read', async () => {
  await launchWithFailedRead();
  await press('Retry');
  await press('People');
  expect(screen.getByText('Ana')).toBeVisible();
});

test('data of a newer format asks for an update', async () => {
  await renderWithRow('meta:formatVersion', '2');
  expect(screen.getByText('Update Namewell')).toBeVisible();
});

test('a corrupt record is reported', async () => {
  await renderWithRow('people:damaged', '{');
  expect(screen.getByText("1 saved record couldn't be read")).toBeOnTheScreen();
});

test('an acknowledged corrupt record is not reported again', async () => {
  const services = await renderWithRow('people:damaged', '{');
  await pressInDialog('OK');
  await restartApp(services);
  expect(screen.queryByText("1 saved record couldn't be read")).toBeNull();
});
