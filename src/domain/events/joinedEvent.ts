import type { Event } from '../records';

export function findEventByCode(
  events: ReadonlyMap<string, Event>,
  code: string,
): Event | undefined {
  return [...events.values()].find(event => event.code === code);
}

/**
 * Returns `savedEvent` after it is joined again as `joinedEvent`. Only a
 * provisional event takes a new name and date, and only from a scanned code.
 */
export function mergeJoinedEvent(savedEvent: Event, joinedEvent: Event): Event {
  return savedEvent.isProvisional && !joinedEvent.isProvisional
    ? { ...joinedEvent, id: savedEvent.id }
    : { ...savedEvent, joinedAt: joinedEvent.joinedAt };
}
