import type { AppContext } from '../appContext';
import { runTransaction } from '../storage/runTransaction';

/** Deletes the pack with its items and their images, card states and review logs. */
export function deletePack(context: AppContext, packId: string): Promise<void> {
  return runTransaction(context, ({ commit }) =>
    commit({ remove: { packs: [packId] } }),
  );
}
