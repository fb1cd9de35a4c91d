import { SYNC_DELAY_MS } from '../src/usecases/reminders/startReminderSync';
import { updateSettings } from '../src/usecases/settings/updateSettings';
import { commitChanges } from './context';

export function enableReminder(context, reminderTime = '19:00') {
  context.services.reminders.permission.status = 'granted';
  return updateSettings(context, { reminderOn: true, reminderTime });
}

/** Requires fake timers. */
export function waitForReminderSync() {
  return jest.advanceTimersByTimeAsync(SYNC_DELAY_MS);
}

export function setDueTime(context, itemId, time) {
  const cardState = context.store.getState().cardStates.get(itemId);
  return commitChanges(context, {
    put: { cardStates: [{ ...cardState, dueAt: time.toISOString() }] },
  });
}
