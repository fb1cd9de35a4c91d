import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { formatLocalDate } from '../dates';
import type { CardState, ReminderSchedule, Settings } from '../records';
import { createInstantGetter, getReminderInstant } from './reminderTime';

export const MAX_TRIGGER_COUNT = 30;
/** Covers the longest review interval, 30 days, followed by every trigger. */
const CANDIDATE_DAY_COUNT = 62;

export type ReminderTrigger = ReminderSchedule['triggers'][number];

export interface PlannedTrigger extends ReminderTrigger {
  /** The number of cards that will be due at `time`. */
  dueCount: number;
}

export interface ReminderPlan {
  /** In date order, at most one per local date. */
  triggers: PlannedTrigger[];
  currentDueCount: number;
}

type PlanSettings = Pick<Settings, 'reminderTime' | 'lastReminderDate'>;
type CardStates = ReadonlyMap<string, Pick<CardState, 'dueAt'>>;

/** Returns the number of days from `now` to the first date that can have a reminder. */
function getFirstDayOffset(
  { reminderTime, lastReminderDate }: PlanSettings,
  now: Date,
): number {
  if (lastReminderDate) {
    const offset = differenceInCalendarDays(parseISO(lastReminderDate), now);
    // Travelling west can make it tomorrow; a later date came from a wrong clock.
    if (offset === 0 || offset === 1) {
      return offset + 1;
    }
  }
  return getReminderInstant(reminderTime, now) > now ? 0 : 1;
}

/** Counts the cards that are due at each of the ascending ISO `instants`, in one pass. */
function countDueCards(cardStates: CardStates, instants: string[]): number[] {
  const instantCount = instants.length;
  // The last entry collects the cards that are due after every instant.
  const newlyDueCounts = new Array<number>(instantCount + 1).fill(0);
  cardStates.forEach(({ dueAt }) => {
    let low = 0;
    let high = instantCount;
    while (low < high) {
      // eslint-disable-next-line no-bitwise -- Math.floor is a function call on Hermes
      const middle = (low + high) >> 1;
      if (dueAt <= instants[middle]!) {
        high = middle;
      } else {
        low = middle + 1;
      }
    }
    newlyDueCounts[low]! += 1;
  });
  let dueCount = 0;
  return newlyDueCounts.slice(0, -1).map(count => (dueCount += count));
}

/** Plans one trigger per day, from the first day on which a card is due at `reminderTime`. */
export function planReminders(
  cardStates: CardStates,
  settings: PlanSettings,
  now: Date,
): ReminderPlan {
  const firstDayOffset = getFirstDayOffset(settings, now);
  const getInstant = createInstantGetter(settings.reminderTime, now);
  const times = Array.from({ length: CANDIDATE_DAY_COUNT }, (_, index) =>
    getInstant(firstDayOffset + index),
  );
  const [currentDueCount = 0, ...dueCounts] = countDueCards(
    cardStates,
    [now, ...times].map(time => time.toISOString()),
  );
  const triggers = times
    .map((time, index) => ({ time, dueCount: dueCounts[index]! }))
    .filter(({ dueCount }) => dueCount > 0)
    .slice(0, MAX_TRIGGER_COUNT)
    .map(({ time, dueCount }) => ({
      date: formatLocalDate(time),
      time: time.toISOString(),
      dueCount,
    }));
  return { triggers, currentDueCount };
}
