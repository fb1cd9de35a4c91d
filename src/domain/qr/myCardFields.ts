import * as z from 'zod/mini';
import { MAX_CARD_NOTE_LENGTH } from '../limits';
import { nameSchema } from '../people/personFields';
import { createTextSchema } from '../text';

export const myCardFieldsSchema = z.object({
  name: nameSchema,
  note: createTextSchema({
    maxLength: MAX_CARD_NOTE_LENGTH,
    isMultiline: true,
  }),
});

export type MyCardFields = z.infer<typeof myCardFieldsSchema>;
