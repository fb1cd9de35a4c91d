import { findActiveEvent } from '../../domain/events/activeEvent';
import { comparePeople } from '../../domain/people/sortPeople';
import type { Event, Person } from '../../domain/records';
import type { AppState } from '../appStore';
import { createSelector } from '../createSelector';
import { selectScopeItemIds } from './scopes';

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

export const selectActiveEvent = createSelector(
  [(state: AppState) => state.events, (state: AppState) => state.now],
  (events, now) => findActiveEvent(events.values(), new Date(now)),
);

export function selectEventPersonIds(
  state: AppState,
  eventId: string,
): readonly string[] {
  return selectScopeItemIds(state, { type: 'event', eventId });
}

/** The people met at an event, in name order. */
export const selectEventPeople = createSelector(
  [(state: AppState) => state.people, selectEventPersonIds],
  (people, personIds): readonly Person[] =>
    personIds.flatMap(id => people.get(id) ?? []).sort(comparePeople),
);
