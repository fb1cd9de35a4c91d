import type { Answer } from '../../domain/scheduling';
import { selectCanUndo } from '../../store/selectors/session';
import type { AppContext } from '../appContext';
import { runTransaction } from '../storage/runTransaction';
import { adjustReviewCount } from './reviewCount';

/** Reverts the writes of `rateCard` in one commit. Rejects if the card has changed since. */
export function undoAnswer(context: AppContext, answer: Answer): Promise<void> {
  const { review, previousCardState } = answer;
  const { itemId } = previousCardState;
  return runTransaction(context, async ({ state, commit }) => {
    if (!selectCanUndo(state, answer)) {
      throw new Error(
        `The card state of item "${itemId}" changed after review "${review.id}".`,
      );
    }
    const { reviews } = await context.repository.readReviewLog(itemId);
    await commit({
      put: {
        cardStates: [previousCardState],
        reviewLogs: [
          { itemId, reviews: reviews.filter(({ id }) => id !== review.id) },
        ],
        reviewCounts: [
          adjustReviewCount(state, new Date(review.reviewedAt), -1),
        ],
      },
    });
  });
}
