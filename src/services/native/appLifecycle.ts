import { AppState, type AppStateStatus } from 'react-native';
import type { AppLifecycle, Unsubscribe } from '../device';

function subscribeToStatus(
  expectedStatus: AppStateStatus,
  listener: () => void,
): Unsubscribe {
  const subscription = AppState.addEventListener('change', status => {
    if (status === expectedStatus) {
      listener();
    }
  });
  return () => subscription.remove();
}

export const appLifecycle: AppLifecycle = {
  subscribeToForeground: listener => subscribeToStatus('active', listener),
  subscribeToBackground: listener => subscribeToStatus('background', listener),
};
