import {
  eventFieldsSchema,
  type EventFields,
} from '../../domain/events/eventFields';
import type { AppContext } from '../appContext';
import { getRequiredRecord } from '../storage/assertions';
import { runTransaction } from '../storage/runTransaction';

export function updateEvent(
  context: AppContext,
  eventId: string,
  fields: EventFields,
): Promise<void> {
  return runTransaction(context, ({ state, commit }) => {
    const event = {
      ...getRequiredRecord(state.events, eventId),
      ...eventFieldsSchema.parse(fields),
    };
    return commit({ put: { events: [event] } });
  });
}
