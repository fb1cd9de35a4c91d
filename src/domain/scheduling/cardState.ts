import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import type { Box, CardState, Rating } from '../records';

const INTERVAL_DAYS: Record<Box, number> = { 1: 1, 2: 3, 3: 7, 4: 14, 5: 30 };
const NEXT_BOX: Record<Box, Box> = { 1: 2, 2: 3, 3: 4, 4: 5, 5: 5 };
const FORGOT_DELAY_MINUTES = 10;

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

export function applyRating(
  cardState: CardState,
  rating: Rating,
  now: Date,
): CardState {
  const reviewedState = { ...cardState, lastReviewedAt: now.toISOString() };
  switch (rating) {
    case 'good': {
      const box = NEXT_BOX[cardState.box];
      const dueAt = addInterval(now, INTERVAL_DAYS[box]).toISOString();
      return { ...reviewedState, box, dueAt };
    }
    case 'hard': {
      const dayCount = Math.max(1, INTERVAL_DAYS[cardState.box] / 2);
      return {
        ...reviewedState,
        dueAt: addInterval(now, dayCount).toISOString(),
      };
    }
    case 'forgot':
      return {
        ...reviewedState,
        box: 1,
        lapses: cardState.lapses + 1,
        dueAt: addMinutes(now, FORGOT_DELAY_MINUTES).toISOString(),
      };
  }
}
