import type { AppContext } from '../appContext';
import { runTransaction } from '../storage/runTransaction';

/** Deletes the item with its image, card state and review log. */
export function deletePackItem(
  context: AppContext,
  itemId: string,
): Promise<void> {
  return runTransaction(context, ({ commit }) =>
    commit({ remove: { packItems: [itemId] } }),
  );
}
