import { act, fireEvent, screen } from '@testing-library/react-native';
import { seedPerson } from '../../../test/context';
import { waitForReminderSync } from '../../../test/reminders';
import { flushUpdates, press, renderApp } from '../../../test/renderApp';

const TOGGLE = /^Daily reminder/;
const DENIED_MESSAGE = 'Notifications off in Settings';

async function openYouTab() {
  const services = await renderApp(context =>
    seedPerson(context, { name: 'Ana' }),
  );
  await press('You');
  return services;
}

async function switchReminderOn(permissionAnswer) {
  const services = await openYouTab();
  services.reminders.permission.answer = permissionAnswer;
  await press(TOGGLE);
  await act(waitForReminderSync);
  return services;
}

async function returnFromSettings(services, permissionStatus) {
  services.reminders.permission.status = permissionStatus;
  act(() => services.appLifecycle.enterForeground());
  await flushUpdates();
}

test('permission is not requested before the switch is pressed', async () => {
  const { reminders } = await openYouTab();
  expect(reminders.permission.status).toBe('undetermined');
});

test('switching on schedules a reminder at 19:00', async () => {
  const { reminders } = await switchReminderOn('granted');
  expect(reminders.listPending()[0]).toMatchObject({
    time: new Date(2027, 0, 11, 19),
    dueCount: 1,
  });
});

test('switching off cancels every reminder', async () => {
  const { reminders } = await switchReminderOn('granted');
  await press(TOGGLE);
  await act(waitForReminderSync);
  expect(reminders.listPending()).toEqual([]);
});

test('turning the time wheel schedules only its final value', async () => {
  const { reminders } = await switchReminderOn('granted');
  await press('Time, 19:00');
  reminders.scheduleReminder.mockClear();
  for (const hour of [20, 21, 22]) {
    const time = new Date(2025, 0, 15, hour);
    fireEvent(screen.getByTestId('dateTimePicker'), 'change', time);
    await flushUpdates();
  }
  await act(waitForReminderSync);
  const hours = reminders.scheduleReminder.mock.calls.map(([time]) =>
    time.getHours(),
  );
  expect(new Set(hours)).toEqual(new Set([22]));
});

test('a refusal is shown on the switch, which stays off', async () => {
  await switchReminderOn('denied');
  expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByLabelText(TOGGLE)).not.toBeChecked();
});

test('a refusal schedules nothing', async () => {
  const { reminders } = await switchReminderOn('denied');
  expect(reminders.scheduleReminder).not.toHaveBeenCalled();
});

test('a refusal offers the system settings', async () => {
  const { device } = await switchReminderOn('denied');
  await press('Open Settings');
  expect(device.openSettings).toHaveBeenCalled();
});

test('allowing notifications in Settings starts the reminders', async () => {
  const services = await switchReminderOn('denied');
  await returnFromSettings(services, 'granted');
  expect(screen.getByLabelText(TOGGLE)).toBeChecked();
  expect(services.reminders.listPending()).toHaveLength(30);
});

test('revoking notifications in Settings is shown on foreground', async () => {
  const services = await switchReminderOn('granted');
  await returnFromSettings(services, 'denied');
  expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
});
