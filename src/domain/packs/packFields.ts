import * as z from 'zod/mini';
import { createTextSchema } from '../text';

/** Text limits count Unicode code points. */
const MAX_PACK_TITLE_LENGTH = 80;
export const MAX_PROMPT_LENGTH = 300;
export const MAX_ANSWER_LENGTH = 300;

export const packFieldsSchema = z.object({
  title: createTextSchema({
    maxLength: MAX_PACK_TITLE_LENGTH,
    isRequired: true,
  }),
});

export type PackFields = z.infer<typeof packFieldsSchema>;

function createItemSchema(isPromptRequired: boolean) {
  return z.object({
    prompt: createTextSchema({
      maxLength: MAX_PROMPT_LENGTH,
      isRequired: isPromptRequired,
      isMultiline: true,
    }),
    answer: createTextSchema({
      maxLength: MAX_ANSWER_LENGTH,
      isRequired: true,
      isMultiline: true,
    }),
  });
}

const textItemSchema = createItemSchema(true);
const imageItemSchema = createItemSchema(false);

export type PackItemFields = z.infer<typeof textItemSchema>;

/** An item with an image needs no prompt text. */
export function getPackItemSchema(hasImage: boolean): typeof textItemSchema {
  return hasImage ? imageItemSchema : textItemSchema;
}

export interface PackItemDraft extends PackItemFields {
  /** A temporary JPEG from `ImageProcessor`. */
  photoUri?: string;
}
