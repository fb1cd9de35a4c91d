import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import type { Box, CardState, Rating } from '../records';

const INTERVAL_DAYS: Record<Box, number> = { 1: 1, 2: 3, 3: 7, 4: 14, 5: 30 };
const NEXT_BOX: Record<Box, Box> = { 1: 2, 2: 3, 3: 4, 4: 5, 5: 5 };
export const FORGOT_DELAY_MINUTES = 10;

/** Returns the state of a new or reset card: box 1, due at `now`. */
export function createCardState(
  { id, itemType, itemId }: Pick<CardState, 'id' | 'itemType' | 'itemId'>,
  now: Date,
): CardState {
  return { id, itemType, itemId, box: 1, dueAt: now.toISOString(), lapses: 0 };
}

/** Whole days are calendar days, so the local time survives daylight saving. */
function addInterval(now: Date, dayCount: number): Date {
  return addHours(addDays(now, Math.floor(dayCount)), (dayCount % 1) * 24);
}

/** Returns the days until a card in `box` is due again; Hard can give a half day. */
export function getIntervalDays(box: Box, rating: 'hard' | 'good'): number {
  return rating === 'good'
    ? INTERVAL_DAYS[NEXT_BOX[box]]
    : Math.max(1, INTERVAL_DAYS[box] / 2);
}

export function applyRating(
  cardState: CardState,
  rating: Rating,
  now: Date,
): CardState {
  const reviewedState = { ...cardState, lastReviewedAt: now.toISOString() };
  if (rating === 'forgot') {
    return {
      ...reviewedState,
      box: 1,
      lapses: cardState.lapses + 1,
      dueAt: addMinutes(now, FORGOT_DELAY_MINUTES).toISOString(),
    };
  }
  const dayCount = getIntervalDays(cardState.box, rating);
  return {
    ...reviewedState,
    box: rating === 'good' ? NEXT_BOX[cardState.box] : cardState.box,
    dueAt: addInterval(now, dayCount).toISOString(),
  };
}

/** Rates a card that is not due. Only Forgot changes `box` and `dueAt`. */
export function applyEarlyRating(
  cardState: CardState,
  rating: Rating,
  now: Date,
): CardState {
  return rating === 'forgot'
    ? applyRating(cardState, rating, now)
    : { ...cardState, lastReviewedAt: now.toISOString() };
}
