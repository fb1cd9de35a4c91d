import { v4 as createUuid, parse as parseUuid } from 'uuid';
import { createEventCode } from '../../domain/events/eventCode';
import type { EventFields } from '../../domain/events/eventFields';
import type { Event } from '../../domain/records';
import type { AppContext } from '../appContext';
import { joinEvent } from './joinEvent';

/** Joins a new event under a random 40-bit code. */
export function createEvent(
  context: AppContext,
  fields: EventFields,
): Promise<Event> {
  const code = createEventCode(parseUuid(createUuid()));
  return joinEvent(context, { ...fields, code });
}
