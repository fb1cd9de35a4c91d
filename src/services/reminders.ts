import type { PermissionStatus } from './device';

export interface Reminders {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Schedules the one reminder for the calendar date of `time`. */
  scheduleReminder(time: Date, dueCount: number): Promise<void>;
  cancelReminders(): Promise<void>;
}
