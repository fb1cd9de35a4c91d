import type { Rectangle, Size, TextLine } from '../geometry';

/** The recognition results for one screenshot, in any order. */
export interface RosterInput extends Size {
  faces: readonly Rectangle[];
  lines: readonly TextLine[];
}

export interface RosterRow {
  /** Empty for a face without a name. */
  name: string;
  /** An index into `RosterInput.faces`, or null for a name without a face. */
  faceIndex: number | null;
  note?: string;
}
