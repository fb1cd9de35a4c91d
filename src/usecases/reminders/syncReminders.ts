import type { ReminderSchedule } from '../../domain/records';
import {
  findLastElapsedDate,
  planReminders,
  subtractTriggers,
  type ReminderPlan,
} from '../../domain/reminders';
import { selectReminderSchedule } from '../../store/selectors/reminders';
import { selectSettings } from '../../store/selectors/settings';
import type { AppContext } from '../appContext';
import { runTransaction } from '../storage/runTransaction';
import type { CountUpdate, IssuedReminders } from './IssuedReminders';

const EMPTY_PLAN: ReminderPlan = { triggers: [], currentDueCount: 0 };

async function isReminderEnabled({
  services,
  store,
}: AppContext): Promise<boolean> {
  return (
    selectSettings(store.getState()).reminderOn &&
    (await services.reminders.getPermissionStatus()) === 'granted'
  );
}

/** Replaces the stored schedule, and keeps its elapsed part as `lastReminderDate`. */
function saveSchedule(
  context: AppContext,
  schedule: ReminderSchedule,
  lastReminderDate: string | undefined,
): Promise<void> {
  return runTransaction(context, ({ state, commit }) =>
    commit({
      put: {
        reminderSchedule: [schedule],
        settings: [{ ...selectSettings(state), lastReminderDate }],
      },
    }),
  );
}

/**
 * Makes the system's reminders match the store. Callers serialise all calls.
 *
 * It cancels, then saves, then schedules. Wherever that is interrupted, the
 * stored schedule holds every trigger that can still fire, so the next call
 * knows which dates have had their reminder.
 */
export async function syncReminders(
  context: AppContext,
  issuedReminders: IssuedReminders,
  countUpdate: CountUpdate,
): Promise<void> {
  const { clock, reminders } = context.services;
  const isEnabled = await isReminderEnabled(context);
  const state = context.store.getState();
  const now = clock.getNow();
  const storedSchedule = selectReminderSchedule(state);
  const elapsedDate = findLastElapsedDate(storedSchedule, now);
  const { reminderTime, lastReminderDate: storedDate } = selectSettings(state);
  const lastReminderDate = elapsedDate ?? storedDate;
  const { triggers, currentDueCount } = isEnabled
    ? planReminders(state.cardStates, { reminderTime, lastReminderDate }, now)
    : EMPTY_PLAN;

  const removedTriggers = subtractTriggers(storedSchedule.triggers, triggers);
  const addedTriggers = subtractTriggers(triggers, storedSchedule.triggers);
  if (triggers.length === 0) {
    await issuedReminders.cancelTriggers();
  } else {
    // An elapsed trigger stays: it is displayed, or its inexact alarm is late.
    await issuedReminders.cancelTriggers(
      removedTriggers
        .filter(({ time }) => time > now.toISOString())
        .map(({ date }) => date),
    );
  }

  if (findLastElapsedDate(storedSchedule, clock.getNow()) !== elapsedDate) {
    // A trigger may have fired before it was cancelled, so the plan is stale.
    return syncReminders(context, issuedReminders, countUpdate);
  }

  if (removedTriggers.length > 0 || addedTriggers.length > 0) {
    await saveSchedule(
      context,
      {
        reminderTime,
        triggers: triggers.map(({ date, time }) => ({ date, time })),
      },
      lastReminderDate,
    );
  }
  await issuedReminders.scheduleTriggers(triggers, countUpdate);

  if (isEnabled && currentDueCount === 0 && lastReminderDate) {
    await issuedReminders.cancelTriggers([lastReminderDate]);
    await reminders.clearDisplayedReminders();
  }
}
