import { getMedian } from '../statistics';
import type { Entry, Face, Line, Pair } from '../types';
import { addFacelessNames } from './facelessNames';
import { trimOuterRows } from './outerRows';
import { findNearY, getRowPitches } from './regions';
import {
  applyTemplate,
  findTemplates,
  getFit,
  getOffsetError,
  isCaption,
  predictNameY,
  selectBestPairs,
  type Template,
} from './templates';

const MIN_NAME_SCORE = 0.1;
/** In face sizes. A face can be anywhere in a video tile. */
const MAX_LOOSE_OFFSET_ERROR = 2.5;

/** Pairs each face with the nearest of `names`, without crossing into another row. */
function pairLoosely(
  template: Template,
  faces: readonly Face[],
  names: Line[],
): Pair[] {
  const radius = getMedian(getRowPitches(names)) / 2 || template.face.size;
  return selectBestPairs(
    faces
      .flatMap(face =>
        findNearY(names, predictNameY(template, face), radius).map(line => ({
          face,
          line,
          score: MAX_LOOSE_OFFSET_ERROR - getOffsetError(template, face, line),
        })),
      )
      .filter(pair => pair.score > 0),
  );
}

function readEntries(
  template: Template,
  faces: readonly Face[],
  candidates: readonly Line[],
  lines: readonly Line[],
): Entry[] {
  const pairedNames = applyTemplate(template, faces, candidates).map(
    pair => pair.line,
  );
  const names = trimOuterRows(
    addFacelessNames(template, pairedNames, candidates),
    { pairedNames, hasCaptions: isCaption(template), lines },
  );
  const facesByName = new Map(
    pairLoosely(template, faces, names).map(({ face, line }) => [line, face]),
  );
  return names.map(line => {
    const face = facesByName.get(line);
    return face
      ? { line, face, fit: getFit(getOffsetError(template, face, line)) }
      : { line, face: null };
  });
}

/** Returns alternative readings of a layout that repeats a face and a name. */
export function readPhotoLayouts(
  faces: readonly Face[],
  lines: readonly Line[],
): Entry[][] {
  const candidates = lines.filter(line => line.nameScore >= MIN_NAME_SCORE);
  return findTemplates(faces, candidates).map(template =>
    readEntries(template, faces, candidates, lines),
  );
}
