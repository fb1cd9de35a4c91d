import type { ThemePreference } from '../domain/records';
import type { DeviceLocale } from '../domain/settings';

export type Unsubscribe = () => void;

export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface Clock {
  getNow(): Date;
  /** Calls `listener` at least once a minute while the app is running. */
  subscribeToTicks(listener: () => void): Unsubscribe;
}

export interface AppLifecycle {
  subscribeToForeground(listener: () => void): Unsubscribe;
  subscribeToBackground(listener: () => void): Unsubscribe;
}

export interface Device {
  getAppVersion(): string;
  /** Returns the user's locales in order of preference. */
  getLocales(): DeviceLocale[];
  /** Opens this app's page in the system settings. */
  openSettings(): void;
  /** Applies `theme` to system views, such as the keyboard and pickers. */
  setColorScheme(theme: ThemePreference): void;
}

export type HapticEffect = 'selection' | 'success' | 'warning';

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}
