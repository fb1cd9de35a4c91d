import { v4 as createUuid } from 'uuid';
import {
  eventFieldsSchema,
  type EventInvitation,
} from '../../domain/events/eventFields';
import {
  findEventByCode,
  mergeJoinedEvent,
} from '../../domain/events/joinedEvent';
import type { Event } from '../../domain/records';
import type { AppContext } from '../appContext';
import { runTransaction } from '../storage/runTransaction';

/** One code is one event: joining again makes the saved one the most recently joined. */
export function joinEvent(
  context: AppContext,
  invitation: EventInvitation,
  { isProvisional = false } = {},
): Promise<Event> {
  return runTransaction(context, async ({ state, now, commit }) => {
    const joinedEvent: Event = {
      ...eventFieldsSchema.parse(invitation),
      id: createUuid(),
      code: invitation.code,
      joinedAt: now.toISOString(),
      isProvisional,
    };
    const savedEvent = findEventByCode(state.events, invitation.code);
    const event = savedEvent
      ? mergeJoinedEvent(savedEvent, joinedEvent)
      : joinedEvent;
    await commit({ put: { events: [event] } });
    context.services.stats.recordEvent('event_joined');
    return event;
  });
}
