import { formatLocalDate } from '../dates';
import type { ReminderSchedule } from '../records';
import type { ReminderTrigger } from './plan';
import { formatReminderTime } from './reminderTime';

/**
 * Returns the latest date on which `schedule` may have displayed a reminder.
 * After a time-zone change Android fires a trigger at its instant and iOS at
 * its local time, so a trigger has elapsed once either has passed.
 */
export function findLastElapsedDate(
  { reminderTime, triggers }: ReminderSchedule,
  now: Date,
): string | undefined {
  const nowInstant = now.toISOString();
  const nowLocal = `${formatLocalDate(now)} ${formatReminderTime(now)}`;
  return triggers
    .flatMap(({ date, time }) => {
      if (time <= nowInstant) {
        return [date, formatLocalDate(new Date(time))];
      }
      return `${date} ${reminderTime}` <= nowLocal ? [date] : [];
    })
    .sort()
    .pop();
}

/** Lists the triggers that `otherTriggers` lacks or has at another time. */
export function subtractTriggers(
  triggers: readonly ReminderTrigger[],
  otherTriggers: readonly ReminderTrigger[],
): ReminderTrigger[] {
  const otherTimes = new Map(
    otherTriggers.map(({ date, time }) => [date, time]),
  );
  return triggers.filter(({ date, time }) => otherTimes.get(date) !== time);
}
