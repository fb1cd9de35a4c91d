import { v4 as createUuid } from 'uuid';
import type { Rating, Review } from '../../domain/records';
import {
  applyEarlyRating,
  applyRating,
  type Answer,
  type SessionMode,
} from '../../domain/scheduling';
import type { AppContext } from '../appContext';
import { getRequiredRecord } from '../storage/assertions';
import { runTransaction } from '../storage/runTransaction';
import { adjustReviewCount } from './reviewCount';

/** Writes the card state, its review log and the day's review count in one commit. */
export function rateCard(
  context: AppContext,
  itemId: string,
  rating: Rating,
  mode: SessionMode = 'due',
): Promise<Answer> {
  return runTransaction(context, async ({ state, now, commit }) => {
    const previousCardState = getRequiredRecord(state.cardStates, itemId);
    const applyRule = mode === 'due' ? applyRating : applyEarlyRating;
    const cardState = applyRule(previousCardState, rating, now);
    const review: Review = {
      id: createUuid(),
      cardStateId: cardState.id,
      rating,
      reviewedAt: now.toISOString(),
    };
    const { reviews } = await context.repository.readReviewLog(itemId);
    await commit({
      put: {
        cardStates: [cardState],
        reviewLogs: [{ itemId, reviews: [...reviews, review] }],
        reviewCounts: [adjustReviewCount(state, now, 1)],
      },
    });
    context.services.stats.recordEvent('card_rated');
    return { review, previousCardState, cardState };
  });
}
