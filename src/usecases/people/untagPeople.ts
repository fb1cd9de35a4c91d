import type { AppContext } from '../appContext';
import { runTransaction } from '../storage/runTransaction';
import { commitGroups } from './commitGroups';

export function untagPeople(
  context: AppContext,
  personIds: readonly string[],
  tag: string,
): Promise<void> {
  return runTransaction(context, transaction =>
    commitGroups(transaction, personIds, person => ({
      tags: person.tags.filter(other => other !== tag),
    })),
  );
}
