import {
  buildNamedRows,
  buildUnnamedRows,
  sortInReadingOrder,
} from './buildRows';
import { readPhotoLayouts } from './layout/photoLayout';
import { readRemainingEntries } from './layout/remainingEntries';
import { selectBestReading } from './layout/scoring';
import { readTextLayout } from './layout/textLayout';
import { prepareFaces, prepareLines } from './prepareInput';
import type { Entry, Face, Line, RosterInput, RosterRow } from './types';

export type { RosterInput, RosterRow } from './types';

/** This many paired faces settle the layout without a reading of the text alone. */
const CONCLUSIVE_PAIR_COUNT = 20;

function readMainEntries(faces: Face[], lines: Line[]): Entry[] {
  const photoEntries = selectBestReading(readPhotoLayouts(faces, lines));
  return photoEntries.filter(entry => entry.face).length >=
    CONCLUSIVE_PAIR_COUNT
    ? photoEntries
    : selectBestReading([photoEntries, readTextLayout(lines)]);
}

function getUnnamedFaces(faces: Face[], entries: Entry[]): Face[] {
  const namedFaces = new Set(entries.map(entry => entry.face));
  return faces.filter(face => !namedFaces.has(face));
}

/**
 * Pairs the faces and names of a list screenshot and returns the rows in
 * reading order. Every face inside the image is in exactly one row.
 */
export function suggestRosterRows(input: RosterInput): RosterRow[] {
  const faces = prepareFaces(input);
  const lines = prepareLines(input);
  const mainEntries = readMainEntries(faces, lines);
  const otherEntries = readRemainingEntries(
    getUnnamedFaces(faces, mainEntries),
    lines,
    mainEntries,
  );
  const unnamedFaces = getUnnamedFaces(faces, [
    ...mainEntries,
    ...otherEntries,
  ]);
  return sortInReadingOrder([
    ...buildNamedRows(mainEntries, lines),
    ...buildNamedRows(otherEntries, lines),
    ...buildUnnamedRows(unnamedFaces, mainEntries),
  ]);
}
