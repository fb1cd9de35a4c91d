import type { Event } from '../../domain/records';
import type { AppState } from '../appStore';
import { createSelector } from '../createSelector';

/** Every event, latest date first. */
export const selectEvents = createSelector(
  [(state: AppState) => state.events],
  (events): readonly Event[] =>
    [...events.values()].sort((first, second) =>
      first.date + first.joinedAt < second.date + second.joinedAt ? 1 : -1,
    ),
);

/** Returns undefined for no `eventId`, and for the ID of a deleted event. */
export function selectEvent(
  state: AppState,
  eventId: string | undefined,
): Event | undefined {
  return eventId ? state.events.get(eventId) : undefined;
}
