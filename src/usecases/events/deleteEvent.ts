import type { AppContext } from '../appContext';
import { runTransaction } from '../storage/runTransaction';

/** Keeps the event's people, whose `eventId` then reads as none. */
export function deleteEvent(
  context: AppContext,
  eventId: string,
): Promise<void> {
  return runTransaction(context, ({ commit }) =>
    commit({ remove: { events: [eventId] } }),
  );
}
