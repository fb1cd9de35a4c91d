import * as z from 'zod/mini';
import {
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PINYIN_LENGTH,
  MAX_TAG_LENGTH,
} from '../limits';
import type { Person } from '../records';
import { createTextSchema } from '../text';

export const nameSchema = createTextSchema({
  maxLength: MAX_NAME_LENGTH,
  isRequired: true,
});
export const noteSchema = createTextSchema({
  maxLength: MAX_NOTE_LENGTH,
  isMultiline: true,
});
export const tagSchema = createTextSchema({
  maxLength: MAX_TAG_LENGTH,
  isRequired: true,
});

/** The fields that a user edits. Forms and use cases both validate with it. */
export const personFieldsSchema = z.object({
  name: nameSchema,
  altName: createTextSchema({ maxLength: MAX_NAME_LENGTH }),
  pinyin: createTextSchema({ maxLength: MAX_PINYIN_LENGTH }),
  note: noteSchema,
  showNoteInPractice: z.boolean(),
  tags: z.array(tagSchema),
  eventId: z.optional(z.string()),
});

export type PersonFields = z.infer<typeof personFieldsSchema>;

export const EMPTY_PERSON_FIELDS: PersonFields = {
  name: '',
  altName: '',
  pinyin: '',
  note: '',
  showNoteInPractice: true,
  tags: [],
};

/** An unsaved person, as every import source produces it. */
export interface PersonDraft extends Partial<PersonFields> {
  name: string;
  source: Person['source'];
  contactId?: string;
  /** A temporary JPEG from `ImageProcessor`, at most `MAX_PHOTO_SIZE` pixels. */
  photoUri?: string;
}

export function getPersonFields(person: Person): PersonFields {
  return {
    name: person.name,
    altName: person.altName ?? '',
    pinyin: person.pinyin ?? '',
    note: person.note,
    showNoteInPractice: person.showNoteInPractice,
    tags: person.tags,
    eventId: person.eventId,
  };
}
