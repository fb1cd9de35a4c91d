import { act, fireEvent, screen } from '@testing-library/react-native';
import { seedPerson } from '../context';
import { answerCard } from '../practice';
import { waitForReminderSync } from '../reminders';
import { flushUpdates, press, renderApp } from '../renderApp';

async function switchReminderOn() {
  const services = await renderApp(context =>
    seedPerson(context, { name: 'Ana' }),
  );
  await press('You');
  await press(/^Daily reminder/);
  await act(waitForReminderSync);
  return services;
}

test('reaching the reminder time twice in one day gives one notification', async () => {
  const { clock, reminders } = await switchReminderOn();
  clock.setNow(new Date(2027, 0, 11, 19, 5));

  await press('Time, 19:00');
  const laterTime = new Date(2027, 0, 11, 21);
  fireEvent(screen.getByTestId('dateTimePicker'), 'change', laterTime);
  await flushUpdates();
  await act(waitForReminderSync);
  clock.setNow(new Date(2027, 0, 11, 23, 59));

  expect(screen.getByLabelText('Time, 21:00')).toBeOnTheScreen();
  expect(reminders.listDelivered()).toMatchObject([
    { time: new Date(2027, 0, 11, 19), dueCount: 1 },
  ]);
});

test('practising every due card before the reminder time gives no notification', async () => {
  const { clock, reminders } = await switchReminderOn();

  await press('Practice');
  await press('Start session');
  await answerCard('Got it');
  await act(waitForReminderSync);
  clock.setNow(new Date(2027, 0, 11, 23, 59));

  expect(reminders.listDelivered()).toEqual([]);
});
