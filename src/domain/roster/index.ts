import {
  buildNamedRows,
  buildUnnamedRows,
  sortInReadingOrder,
} from './buildRows';
import { readPhotoLayouts } from './layout/photoLayout';
import { scoreEntries } from './layout/scoring';
import { readTextLayout } from './layout/textLayout';
import { prepareFaces, prepareLines } from './prepareInput';
import { sortByScore } from './statistics';
import type { RosterInput, RosterRow } from './types';

export type { RosterInput, RosterRow } from './types';

/** Pairs the faces and names of a list screenshot, in reading order. */
export function suggestRosterRows(input: RosterInput): RosterRow[] {
  const faces = prepareFaces(input);
  const lines = prepareLines(input);
  const candidates = lines.filter(line => line.nameScore > 0.1);
  const readings = [
    ...readPhotoLayouts(faces, candidates),
    readTextLayout(lines),
  ];
  const [entries = []] = sortByScore(readings, scoreEntries);
  const namedFaces = new Set(entries.map(entry => entry.face));
  return sortInReadingOrder([
    ...buildNamedRows(entries, lines),
    ...buildUnnamedRows(
      faces.filter(face => !namedFaces.has(face)),
      entries,
    ),
  ]);
}
