import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../../context/AppContextProvider';

/** Keeps the display on while `isEnabled` and the screen is focused. */
export function useWakeLock(isEnabled = true): void {
  const { screenWakeLock } = useServices();
  const isActive = useIsFocused() && isEnabled;
  useEffect(
    () => (isActive ? screenWakeLock.acquireLock() : undefined),
    [isActive, screenWakeLock],
  );
}
