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

/** A rectangle with the derived coordinates that the layout rules compare. */
export interface Region {
  left: number;
  right: number;
  top: number;
  bottom: number;
  centerX: number;
  centerY: number;
}

export interface Face extends Region {
  index: number;
  /** The mean of width and height. */
  size: number;
}

export interface ParsedName {
  name: string;
  /** What follows the name on its line: "CEO" in "Ana Ng - CEO". */
  detail: string;
  hasListMarker: boolean;
}

export interface Line extends Region, ParsedName {
  text: string;
  fontSize: number;
  baseline: number;
  /** From 0 (not a name) to 1 (the typical form of a name). */
  nameScore: number;
  /** Whether a common given name or the initials on an avatar confirm the name. */
  isConfirmed: boolean;
  /** The number of lines in the screenshot with this text. */
  repeatCount: number;
  /** The index in its block of closely stacked lines; 0 is the top line. */
  blockIndex: number;
  previousInBlock: Line | null;
  nextInBlock: Line | null;
}

export interface Pair {
  face: Face;
  line: Line;
}

/** One person: the first line of the name, and the face if there is one. */
export interface Entry {
  face: Face | null;
  line: Line;
  /** From 0 to 1: how strongly the position of a face marks the line as a name. */
  faceSupport: number;
}
