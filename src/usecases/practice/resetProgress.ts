import { createCardState } from '../../domain/scheduling';
import type { AppContext } from '../appContext';
import { getRequiredRecord } from '../storage/assertions';
import { runTransaction } from '../storage/runTransaction';

/** Moves the card of `itemId` to box 1, due now, and clears its review log. */
export function resetProgress(
  context: AppContext,
  itemId: string,
): Promise<void> {
  return runTransaction(context, ({ state, now, commit }) => {
    const cardState = createCardState(
      getRequiredRecord(state.cardStates, itemId),
      now,
    );
    return commit({
      put: { cardStates: [cardState] },
      remove: { reviewLogs: [itemId] },
    });
  });
}
