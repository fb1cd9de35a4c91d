import type { PermissionStatus, Unsubscribe } from './device';

export interface Reminders {
  /** Android reports `denied` before the first request, too. */
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /**
   * Schedules or replaces the one reminder for the local date of `time`, in the
   * current language. Rejects unless `time` is in the future.
   */
  scheduleReminder(time: Date, dueCount: number): Promise<void>;
  /** Removes the pending and displayed reminders of `dates`, by default all. */
  cancelReminders(dates?: string[]): Promise<void>;
  clearDisplayedReminders(): Promise<void>;
  /** Reports each tap on a reminder once, including the tap that launched the app. */
  subscribeToPress(listener: () => void): Unsubscribe;
}
