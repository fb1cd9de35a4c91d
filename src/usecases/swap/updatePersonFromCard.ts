import type { CardDetails, CardField } from '../../domain/qr';
import type { AppContext } from '../appContext';
import { updatePerson } from '../people/updatePerson';

/**
 * Copies only `fields` from `details`, whose `photo` is a temporary image's URI
 * and whose `event` is an event ID. Practice progress is kept.
 */
export function updatePersonFromCard(
  context: AppContext,
  personId: string,
  details: CardDetails,
  fields: readonly CardField[],
): Promise<void> {
  return updatePerson(
    context,
    personId,
    {
      ...(fields.includes('note') && { note: details.note }),
      ...(fields.includes('event') && { eventId: details.event }),
    },
    fields.includes('photo') ? details.photo : undefined,
  );
}
