import { useEffect } from 'react';
import { useAppContext } from '../context/AppContextProvider';
import { startReminderSync } from '../usecases/reminders/startReminderSync';
import { useAppState } from './useAppState';

/** Waits for the store to load, so that a failed read cancels no reminder. */
export function useReminderSync(): void {
  const context = useAppContext();
  const isReady = useAppState(state => state.status === 'ready');
  useEffect(
    () => (isReady ? startReminderSync(context) : undefined),
    [context, isReady],
  );
}
