import { version } from '../../package.json';
import type {
  AppLifecycle,
  Clock,
  Device,
  Haptics,
} from '../../src/services/device';
import type { ScreenWakeLock } from '../../src/services/qrScanner';
import { conditions } from '../conditions';

const TICK_INTERVAL_MS = 30_000;

export const clock: Clock = {
  getNow: () => new Date(Date.now() + conditions.getState().clockOffsetMs),
  subscribeToTicks(listener) {
    const timer = setInterval(listener, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  },
};

/** Changing the clock or a permission counts as a return from the system settings. */
export const appLifecycle: AppLifecycle = {
  subscribeToBackground(listener) {
    window.addEventListener('blur', listener);
    return () => window.removeEventListener('blur', listener);
  },
  subscribeToForeground: listener =>
    conditions.subscribe((current, previous) => {
      if (
        current.clockOffsetMs !== previous.clockOffsetMs ||
        current.arePermissionsDenied !== previous.arePermissionsDenied
      ) {
        listener();
      }
    }),
};

export const device: Device = {
  getAppVersion: () => version,
  getLocales: () =>
    navigator.languages.map(tag => {
      const { language, script, region } = new Intl.Locale(tag);
      return {
        languageCode: language,
        scriptCode: script ?? null,
        regionCode: region ?? null,
      };
    }),
  setColorScheme(theme) {
    document.documentElement.style.colorScheme =
      theme === 'system' ? 'light dark' : theme;
  },
  openSettings: () => conditions.setState({ arePermissionsDenied: false }),
};

export const haptics: Haptics = {
  playEffect: effect => console.debug(`Haptic effect: ${effect}`),
};

export const screenWakeLock: ScreenWakeLock = {
  acquireLock() {
    console.debug('Wake lock acquired');
    return () => console.debug('Wake lock released');
  },
};
