import type { Rectangle } from '../../domain/geometry';
import { nameSchema, noteSchema } from '../../domain/people/personFields';
import type { LocalImage } from '../../services/images';
import type { EditedPhoto } from '../images/editedPhoto';

/** One picked image: its upright copy, or the `error` that it was refused with. */
export interface ImportSource {
  /** Counts from 1 in picking order. */
  number: number;
  image?: LocalImage;
  error?: unknown;
  /** `empty` if no one was found; `incomplete` if a detector failed on part of it. */
  warning?: 'empty' | 'incomplete';
}

export interface DraftFields {
  name: string;
  note: string;
  photo?: EditedPhoto;
  /** Absent on a row that the user added. */
  sourceNumber?: number;
  face?: Rectangle;
}

/** One row of the review. */
export interface Draft extends DraftFields {
  /** Counts from 1 and is never reused, so that labels survive a deletion. */
  id: number;
  /** False once deselected or deleted. The row stays so that it can be restored. */
  isKept: boolean;
  /** True once a save has been refused because of this row. */
  areIssuesShown: boolean;
  nameKeys: readonly string[];
  hasSavedNamesake: boolean;
}

export type DraftTextField = 'name' | 'note';

/** Returns the serialised `TextIssue` of `field`, if it has one. */
export function getDraftIssue(
  draft: DraftFields,
  field: DraftTextField,
): string | undefined {
  const schema = field === 'name' ? nameSchema : noteSchema;
  return schema.safeParse(draft[field]).error?.issues[0]?.message;
}

export function findInvalidField(
  draft: DraftFields,
): DraftTextField | undefined {
  return (['name', 'note'] as const).find(field => getDraftIssue(draft, field));
}
