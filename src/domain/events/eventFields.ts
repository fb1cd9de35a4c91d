import * as z from 'zod/mini';
import { MAX_NAME_LENGTH } from '../limits';
import { nameSchema } from '../people/personFields';
import type { Event } from '../records';
import { createTextSchema } from '../text';
import { findEventCodeIssue, normalizeEventCode } from './eventCode';

export const eventFieldsSchema = z.object({
  name: nameSchema,
  date: z.iso.date(),
});

/** An issue of `code` has an `EventCodeIssue` as its message. `name` may be empty. */
export const typedEventSchema = z.extend(eventFieldsSchema, {
  code: z.string().check(
    z.overwrite(normalizeEventCode),
    z.refine(code => !findEventCodeIssue(code), {
      error: issue => findEventCodeIssue(String(issue.input)),
    }),
  ),
  name: createTextSchema({ maxLength: MAX_NAME_LENGTH }),
});

export type EventFields = z.infer<typeof eventFieldsSchema>;

/** What an event's QR code holds, and what the typed-code form collects. */
export type EventInvitation = Pick<Event, 'code' | 'name' | 'date'>;
