import type { AppContext } from '../appContext';
import { runTransaction } from '../storage/runTransaction';
import { commitGroups } from './commitGroups';

/** An undefined `eventId` takes the people out of their events. */
export function setPeopleEvent(
  context: AppContext,
  personIds: readonly string[],
  eventId: string | undefined,
): Promise<void> {
  return runTransaction(context, transaction =>
    commitGroups(transaction, personIds, () => ({ eventId })),
  );
}
