import { lightFormat } from 'date-fns/lightFormat';

/** Returns the local time of day of `time` as `HH:mm`. */
export function formatReminderTime(time: Date): string {
  return lightFormat(time, 'HH:mm');
}

/**
 * Returns a function that gives the instant at which the local clock shows
 * `reminderTime` (`HH:mm`), `dayOffset` calendar days after `day`.
 */
export function createInstantGetter(
  reminderTime: string,
  day: Date,
): (dayOffset: number) => Date {
  // Read once: each local getter queries the time zone on Hermes.
  const year = day.getFullYear();
  const month = day.getMonth();
  const dayOfMonth = day.getDate();
  const [hour, minute] = reminderTime.split(':').map(Number);
  return dayOffset =>
    new Date(year, month, dayOfMonth + dayOffset, hour, minute);
}

/** Returns the instant at which the local clock shows `reminderTime` on `day`. */
export function getReminderInstant(reminderTime: string, day: Date): Date {
  return createInstantGetter(reminderTime, day)(0);
}
