import * as z from 'zod/mini';

export type TextIssue =
  { type: 'required' } | { type: 'tooLong'; maxLength: number };

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Trims `text` and replaces each run of whitespace with one space. */
export function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

interface TextRule {
  maxLength: number;
  isRequired?: boolean;
  isMultiline?: boolean;
}

/**
 * Creates the schema of one typed field. It trims the text and reports a
 * serialised `TextIssue` as the message; read it with `parseTextIssue`.
 */
export function createTextSchema({
  maxLength,
  isRequired = false,
  isMultiline = false,
}: TextRule): z.ZodMiniString<string> {
  const required: TextIssue = { type: 'required' };
  const tooLong: TextIssue = { type: 'tooLong', maxLength };
  return z.string().check(
    isMultiline ? z.trim() : z.overwrite(collapseWhitespace),
    z.refine(text => !isRequired || text !== '', JSON.stringify(required)),
    z.refine(
      text => countCodePoints(text) <= maxLength,
      JSON.stringify(tooLong),
    ),
  );
}

export function parseTextIssue(message: string): TextIssue {
  return JSON.parse(message);
}
