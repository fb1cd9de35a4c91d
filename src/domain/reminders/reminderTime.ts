import { lightFormat } from 'date-fns/lightFormat';

/** Returns the local time of day of `time` as `HH:mm`. */
export function formatReminderTime(time: Date): string {
  return lightFormat(time, 'HH:mm');
}

/**
 * Returns the instant at which the local clock shows `reminderTime` (`HH:mm`),
 * `dayOffset` calendar days after `day`.
 */
export function getReminderInstant(
  reminderTime: string,
  day: Date,
  dayOffset = 0,
): Date {
  return new Date(
    day.getFullYear(),
    day.getMonth(),
    day.getDate() + dayOffset,
    Number(reminderTime.slice(0, 2)),
    Number(reminderTime.slice(3)),
  );
}
