import type { CardState, Rating, Review } from '../records';
import { getMemoryLevel } from './boxes';

/** One committed rating, with everything that undoing it needs. */
export interface Answer {
  review: Review;
  previousCardState: CardState;
  cardState: CardState;
}

export interface SessionResult {
  cardCount: number;
  /** Each card counts once, by its first rating. */
  ratingCounts: Record<Rating, number>;
  /** Cards whose first rating moved them to a higher box. */
  promotedCount: number;
  newlySolidCount: number;
  /** Cards first rated Forgot, then cards first rated Hard. */
  difficultItemIds: string[];
}

/**
 * Returns `itemIds`, followed once by each card that was rated Forgot. The
 * current card is at index `answers.length`.
 */
export function buildQueue(
  itemIds: readonly string[],
  answers: readonly Answer[],
): string[] {
  const forgottenItemIds = answers
    .filter(({ review }) => review.rating === 'forgot')
    .map(({ cardState }) => cardState.itemId);
  return [...itemIds, ...new Set(forgottenItemIds)];
}

export function summarizeAnswers(answers: readonly Answer[]): SessionResult {
  const itemIds = new Set(answers.map(({ cardState }) => cardState.itemId));
  // Re-queued cards follow all others, so the leading answers are the first ones.
  const firstAnswers = answers.slice(0, itemIds.size);
  const promotions = firstAnswers
    .map(({ previousCardState, cardState }) => ({
      startBox: previousCardState.box,
      endBox: cardState.box,
    }))
    .filter(({ startBox, endBox }) => endBox > startBox);

  function listItemIds(rating: Rating): string[] {
    return firstAnswers
      .filter(({ review }) => review.rating === rating)
      .map(({ cardState }) => cardState.itemId);
  }

  return {
    cardCount: firstAnswers.length,
    ratingCounts: {
      forgot: listItemIds('forgot').length,
      hard: listItemIds('hard').length,
      good: listItemIds('good').length,
    },
    promotedCount: promotions.length,
    newlySolidCount: promotions.filter(
      ({ startBox, endBox }) =>
        getMemoryLevel(startBox) !== 'solid' &&
        getMemoryLevel(endBox) === 'solid',
    ).length,
    difficultItemIds: [...listItemIds('forgot'), ...listItemIds('hard')],
  };
}
