import {
  createOnboardedContext,
  launchContext,
  seedPerson,
} from '../../../test/context';
import {
  enableReminder,
  setDueTime,
  waitForReminderSync,
} from '../../../test/reminders';
import { runInTimeZone } from '../../../test/timeZone';
import { i18n } from '../../i18n';
import { selectSettings } from '../../store/selectors/settings';
import { updateSettings } from '../settings/updateSettings';
import { startReminderSync } from './startReminderSync';

// The clock starts on 11 January 2027 at 09:00, with two cards due.
let context, services, reminders, stopSync, ana, bo;

async function relaunchApp() {
  stopSync?.();
  context = await launchContext(services);
  stopSync = startReminderSync(context);
  await waitForReminderSync();
}

async function changeSettings(fields) {
  await updateSettings(context, fields);
  await waitForReminderSync();
}

async function postponeCards(people, time) {
  for (const { id } of people) {
    await setDueTime(context, id, time);
  }
  await waitForReminderSync();
}

function listDeliveredDates() {
  return reminders.listDelivered().map(({ date }) => date);
}

beforeEach(async () => {
  jest.useFakeTimers();
  await i18n.changeLanguage('en');
  context = await createOnboardedContext();
  ({ services } = context);
  ({ reminders } = services);
  ana = await seedPerson(context, { name: 'Ana' });
  bo = await seedPerson(context, { name: 'Bo' });
  await enableReminder(context);
  await relaunchApp();
});

describe('delivery', () => {
  test('moving the time later after it fired gives no second reminder', async () => {
    services.clock.setNow(new Date(2027, 0, 11, 19, 30));
    await changeSettings({ reminderTime: '21:00' });
    services.clock.setNow(new Date(2027, 0, 11, 23));
    expect(listDeliveredDates()).toEqual(['2027-01-11']);
  });

  test('switching off and on after it fired gives no second reminder', async () => {
    services.clock.setNow(new Date(2027, 0, 11, 19, 30));
    await changeSettings({ reminderOn: false });
    await relaunchApp();
    await changeSettings({ reminderOn: true, reminderTime: '21:00' });
    expect(reminders.listPending()[0].date).toBe('2027-01-12');
  });

  test("moving the time into the past and back keeps today's reminder", async () => {
    await changeSettings({ reminderTime: '08:00' });
    await changeSettings({ reminderTime: '20:00' });
    expect(reminders.listPending()[0].time).toEqual(new Date(2027, 0, 11, 20));
  });

  test('an elapsed trigger sets lastReminderDate', async () => {
    services.clock.setNow(new Date(2027, 0, 11, 19));
    await relaunchApp();
    const settings = selectSettings(context.store.getState());
    expect(settings.lastReminderDate).toBe('2027-01-11');
  });

  test("finishing all due cards cancels today's reminder", async () => {
    await postponeCards([ana, bo], new Date(2027, 0, 12, 9));
    services.clock.setNow(new Date(2027, 0, 12, 23));
    expect(listDeliveredDates()).toEqual(['2027-01-12']);
  });

  test('reminders continue while the app stays closed for a week', () => {
    stopSync();
    services.clock.setNow(new Date(2027, 0, 18, 9));
    expect(listDeliveredDates()).toEqual(
      [11, 12, 13, 14, 15, 16, 17].map(day => `2027-01-${day}`),
    );
  });

  test('finishing all due cards clears the displayed reminders', async () => {
    services.clock.setNow(new Date(2027, 0, 12, 20));
    await postponeCards([ana, bo], new Date(2027, 0, 15));
    expect(reminders.listDisplayed()).toEqual([]);
  });

  test('a displayed reminder stays while a card is due', async () => {
    services.clock.setNow(new Date(2027, 0, 11, 20));
    await postponeCards([ana], new Date(2027, 0, 15));
    expect(reminders.listDisplayed()).toHaveLength(1);
  });

  test('09:00 stays 09:00 after a time-zone change once the app opens', async () => {
    await changeSettings({ reminderTime: '09:00' });
    await runInTimeZone('Asia/Taipei', async () => {
      services.appLifecycle.enterForeground();
      await waitForReminderSync();
      const hours = reminders.listPending().map(({ time }) => time.getHours());
      expect(new Set(hours)).toEqual(new Set([9]));
    });
  });

  test('a language change rewrites every reminder', async () => {
    await i18n.changeLanguage('zh-Hant');
    await changeSettings({ language: 'zh-Hant' });
    const languages = reminders.listPending().map(({ language }) => language);
    expect(new Set(languages)).toEqual(new Set(['zh-Hant']));
  });

  test('a revoked permission cancels every reminder on foreground', async () => {
    reminders.permission.status = 'denied';
    services.appLifecycle.enterForeground();
    await waitForReminderSync();
    expect(reminders.listPending()).toEqual([]);
  });
});

describe('cost of a rating', () => {
  beforeEach(() => reminders.scheduleReminder.mockClear());

  test('nothing is scheduled before the write resolves', async () => {
    await setDueTime(context, ana.id, new Date(2027, 1, 10));
    expect(reminders.scheduleReminder).not.toHaveBeenCalled();
  });

  test('only the next reminder is issued again', async () => {
    await postponeCards([ana], new Date(2027, 1, 10));
    expect(reminders.scheduleReminder.mock.calls).toEqual([
      [new Date(2027, 0, 11, 19), 1],
    ]);
  });

  test('the stored schedule is not rewritten', async () => {
    const { reminderSchedule } = context.store.getState();
    await postponeCards([ana], new Date(2027, 1, 10));
    expect(context.store.getState().reminderSchedule).toBe(reminderSchedule);
  });
});

describe('in the background', () => {
  function listDueCounts() {
    return reminders.listPending().map(({ dueCount }) => dueCount);
  }

  test('every count is updated without waiting for a timer', async () => {
    await setDueTime(context, ana.id, new Date(2027, 0, 14));
    services.appLifecycle.enterBackground();
    await jest.advanceTimersByTimeAsync(0);
    expect(listDueCounts().slice(0, 4)).toEqual([1, 1, 1, 2]);
  });

  test('a write that finishes late is applied too', async () => {
    services.appLifecycle.enterBackground();
    await setDueTime(context, ana.id, new Date(2027, 0, 14));
    await jest.advanceTimersByTimeAsync(0);
    expect(listDueCounts().slice(0, 4)).toEqual([1, 1, 1, 2]);
  });
});

describe('recovery', () => {
  test('a failed call is repeated on the next clock tick', async () => {
    reminders.scheduleReminder.mockRejectedValueOnce(new Error('Failed.'));
    await changeSettings({ reminderTime: '20:00' });
    services.clock.advanceTime(1);
    await jest.advanceTimersByTimeAsync(0);
    expect(reminders.listPending()).toHaveLength(30);
  });

  test('a launch restores alarms that the system removed', async () => {
    await reminders.cancelReminders();
    await relaunchApp();
    expect(reminders.listPending()).toHaveLength(30);
  });

  test('a reminder that fires during its cancellation is not repeated', async () => {
    const cancelReminders = reminders.cancelReminders.getMockImplementation();
    reminders.cancelReminders.mockImplementationOnce(dates => {
      services.clock.setNow(new Date(2027, 0, 11, 19));
      return cancelReminders(dates);
    });
    await changeSettings({ reminderTime: '21:00' });
    services.clock.setNow(new Date(2027, 0, 11, 23));
    expect(listDeliveredDates()).toEqual(['2027-01-11']);
  });
});
