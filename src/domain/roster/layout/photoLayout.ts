import { getMedian } from '../statistics';
import type { Entry, Face, Line, Pair } from '../types';
import { addFacelessNames } from './facelessNames';
import { trimOuterRows } from './outerRows';
import { getRowPitches, isCaption } from './regions';
import { createPairedEntry, getProximity } from './scoring';
import {
  applyTemplate,
  getFit,
  getOffsetError,
  matchFaces,
  type Template,
} from './templates';
import { findTemplates } from './templateSearch';

const MIN_NAME_SCORE = 0.1;
/** In face sizes. A face can be anywhere in a video tile. */
const MAX_CAPTION_OFFSET_ERROR = 2.5;
const MAX_ROW_OFFSET_ERROR = 1.2;

/** Pairs each face with the nearest of `names`, without crossing into another row. */
function pairLoosely(
  template: Template,
  faces: readonly Face[],
  names: Line[],
): Pair[] {
  return matchFaces(template, faces, names, {
    radius: getMedian(getRowPitches(names)) / 2 || template.face.size,
    maxError: isCaption(template)
      ? MAX_CAPTION_OFFSET_ERROR
      : MAX_ROW_OFFSET_ERROR,
    getScore: (_, error) => getFit(error),
  });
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
    if (face) {
      // The square root makes the fit count less than the proximity.
      const fit = Math.sqrt(getFit(getOffsetError(template, face, line)));
      return createPairedEntry({ face, line }, fit);
    }
    // A face that has scrolled out of the image is no evidence against the template.
    const isFaceCropped = line.top < template.line.top - template.face.top;
    return {
      line,
      face: null,
      faceSupport: isFaceCropped ? getProximity(template) : 0,
    };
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
