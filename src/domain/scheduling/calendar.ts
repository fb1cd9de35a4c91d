import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { formatLocalDate } from '../dates';
import type { CardState, ReviewCount } from '../records';

const DAYS_PER_WEEK = 7;

export interface DayCount {
  /** The start of the local calendar day. */
  day: Date;
  count: number;
}

function listDayStarts(firstDay: Date, dayCount: number): Date[] {
  return Array.from({ length: dayCount }, (_, index) =>
    startOfDay(addDays(firstDay, index)),
  );
}

/** Returns the review count of each of the seven days that end with `today`. */
export function countRecentReviews(
  reviewCounts: ReadonlyMap<string, ReviewCount>,
  today: Date,
): DayCount[] {
  const firstDay = addDays(today, 1 - DAYS_PER_WEEK);
  return listDayStarts(firstDay, DAYS_PER_WEEK).map(day => ({
    day,
    count: reviewCounts.get(formatLocalDate(day))?.count ?? 0,
  }));
}

/** Returns how many of `cards` become due on each of the seven days after `today`. */
export function countUpcomingCards(
  cards: readonly CardState[],
  today: Date,
): DayCount[] {
  const days = listDayStarts(addDays(today, 1), DAYS_PER_WEEK + 1);
  const boundaries = days.map(day => day.toISOString());
  const start = boundaries[0]!;
  const end = boundaries[DAYS_PER_WEEK]!;
  const dayCounts = days.slice(0, -1).map(day => ({ day, count: 0 }));
  cards.forEach(({ dueAt }) => {
    if (dueAt >= start && dueAt < end) {
      let index = 0;
      while (dueAt >= boundaries[index + 1]!) {
        index += 1;
      }
      dayCounts[index]!.count += 1;
    }
  });
  return dayCounts;
}

export function sumDayCounts(days: readonly DayCount[]): number {
  return days.reduce((total, { count }) => total + count, 0);
}
