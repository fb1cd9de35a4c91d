import type { AppContext } from '../appContext';
import { assertBatchSize } from '../storage/assertions';
import { runTransaction } from '../storage/runTransaction';

/** Deletes the people with their photos, card states and review logs. */
export function deletePeople(
  context: AppContext,
  personIds: readonly string[],
): Promise<void> {
  return runTransaction(context, ({ commit }) => {
    assertBatchSize(personIds);
    return commit({ remove: { people: personIds } });
  });
}
