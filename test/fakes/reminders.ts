import { formatLocalDate } from '../../src/domain/dates';
import { i18n } from '../../src/i18n';
import { createFakePermission } from './permission';

/**
 * Delivers each pending reminder once `clock` has passed its time, whether or
 * not the app is running. A reminder is `{ date, time, dueCount, language }`.
 */
export function createFakeReminders(clock) {
  const pending = new Map();
  const displayed = new Map();
  const delivered = [];
  let pressListener;
  let hasPendingPress = false;

  function deliverElapsedReminders() {
    for (const reminder of pending.values()) {
      if (reminder.time <= clock.getNow()) {
        pending.delete(reminder.date);
        displayed.set(reminder.date, reminder);
        delivered.push(reminder);
      }
    }
  }

  function listReminders(reminders) {
    deliverElapsedReminders();
    return [...reminders.values()].sort(
      (first, second) => first.time - second.time,
    );
  }

  return {
    ...createFakePermission(),
    scheduleReminder: jest.fn(async (time, dueCount) => {
      deliverElapsedReminders();
      if (time <= clock.getNow()) {
        throw new Error(`time ${time.toISOString()} is not in the future.`);
      }
      const date = formatLocalDate(time);
      pending.set(date, { date, time, dueCount, language: i18n.language });
    }),
    cancelReminders: jest.fn(async dates => {
      deliverElapsedReminders();
      for (const date of dates ?? [...pending.keys(), ...displayed.keys()]) {
        pending.delete(date);
        displayed.delete(date);
      }
    }),
    clearDisplayedReminders: jest.fn(async () => {
      deliverElapsedReminders();
      displayed.clear();
    }),
    subscribeToPress(listener) {
      pressListener = listener;
      if (hasPendingPress) {
        hasPendingPress = false;
        listener();
      }
      return () => {
        pressListener = undefined;
      };
    },

    listPending: () => listReminders(pending),
    listDisplayed: () => listReminders(displayed),
    /** Lists every reminder that was ever displayed. */
    listDelivered: () => listReminders(delivered),
    /** Taps a reminder. With the app closed, the next launch receives the tap. */
    pressReminder() {
      hasPendingPress = !pressListener;
      pressListener?.();
    },
  };
}
