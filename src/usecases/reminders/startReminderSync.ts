import { Mutex } from 'async-mutex';
import type { Unsubscribe } from '../../services/device';
import type { AppState } from '../../store/appStore';
import { selectSettings } from '../../store/selectors/settings';
import type { AppContext } from '../appContext';
import { IssuedReminders, type CountUpdate } from './IssuedReminders';
import { syncReminders } from './syncReminders';

/** Keeps planning out of the tap that wrote, and merges a run of changes. */
export const SYNC_DELAY_MS = 1000;

function hasPlanInputChanged(state: AppState, previous: AppState): boolean {
  return (
    state.settings !== previous.settings ||
    (state.cardStates !== previous.cardStates &&
      selectSettings(state).reminderOn)
  );
}

/** Keeps the reminders in step with a loaded store until the result is called. */
export function startReminderSync(context: AppContext): Unsubscribe {
  const { appLifecycle, clock, reminders } = context.services;
  const issuedReminders = new IssuedReminders(reminders);
  const syncMutex = new Mutex();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isInBackground = false;
  let hasFailed = false;

  async function runSync(countUpdate: CountUpdate) {
    clearTimeout(timer);
    try {
      await syncMutex.runExclusive(() =>
        syncReminders(context, issuedReminders, countUpdate),
      );
      hasFailed = false;
    } catch {
      hasFailed = true;
    }
  }

  function handleChange() {
    if (isInBackground) {
      // Timers do not run in the background.
      runSync('allTriggers');
    } else {
      // A rating changes up to 30 counts, but only the next can be displayed
      // before the app enters the background.
      clearTimeout(timer);
      timer = setTimeout(() => runSync('nextTrigger'), SYNC_DELAY_MS);
    }
  }

  const subscriptions = [
    context.store.subscribe((state, previous) => {
      if (hasPlanInputChanged(state, previous)) {
        handleChange();
      }
    }),
    appLifecycle.subscribeToForeground(() => {
      isInBackground = false;
      runSync('allTriggers');
    }),
    appLifecycle.subscribeToBackground(() => {
      isInBackground = true;
      runSync('allTriggers');
    }),
    clock.subscribeToTicks(() => {
      if (hasFailed) {
        runSync('allTriggers');
      }
    }),
  ];
  runSync('allTriggers');

  return () => {
    clearTimeout(timer);
    subscriptions.forEach(unsubscribe => unsubscribe());
  };
}
