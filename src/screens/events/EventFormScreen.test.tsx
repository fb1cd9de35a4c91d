import { fireEvent, screen } from '@testing-library/react-native';
import {
  flushUpdates,
  press,
  pressInDialog,
  renderApp,
  typeText,
} from '../../../test/renderApp';
import { getDisplayedPayload, openEvents } from '../../../test/swap';

async function fillForm() {
  const services = await renderApp();
  await openEvents();
  await press('Create event');
  await typeText('Event name', ' Spring  Offsite ');
  return services;
}

test('creating an event shows its QR code with the chosen local date', async () => {
  await fillForm();
  await press('Date, 11 Jan 2027');
  fireEvent(
    screen.getByTestId('dateTimePicker'),
    'change',
    new Date(2027, 3, 12, 23, 30),
  );
  await press('Create');
  expect(JSON.parse(getDisplayedPayload())).toEqual({
    t: 'event',
    v: 1,
    c: expect.stringMatching(/^\w{8}$/),
    n: 'Spring Offsite',
    d: '2027-04-12',
  });
});

test('a created event is listed with its date and people count', async () => {
  await fillForm();
  await press('Create');
  await press('Done');
  await press('Back');
  expect(
    screen.getByLabelText('Spring Offsite, 11 Jan 2027 · 0 people, Active'),
  ).toBeVisible();
});

test('a failed write keeps the name', async () => {
  const services = await fillForm();
  services.keyValueStore.failNextWrite();
  await press('Create');
  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(screen.getByLabelText('Event name')).toHaveDisplayValue(/Spring/);
});

test('a slow save does not replace a screen opened after leaving', async () => {
  const services = await fillForm();
  const releaseWrites = services.keyValueStore.blockWrites();
  await press('Create');
  await press('Close');
  await pressInDialog('Discard');
  await press('Swap cards');
  releaseWrites();
  await flushUpdates();
  expect(screen.getByLabelText('Create my card')).toBeVisible();
});
