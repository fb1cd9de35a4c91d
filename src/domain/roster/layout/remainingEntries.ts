import type { Entry, Face, Line } from '../types';
import { getBlockHead } from './blocks';
import { readPhotoLayouts } from './photoLayout';
import {
  createFacelessEntry,
  getDistinctNameScore,
  selectBestReading,
} from './scoring';
import { getFontSimilarity, getMedianFontSize } from './style';

const MIN_NAME_SCORE = 0.9;
const MIN_WRAPPED_NAME_SCORE = 0.6;

/** Outside the main layout, only the full form of a name counts. */
function isFullName(line: Line): boolean {
  return (
    getDistinctNameScore(line) >=
    (line.nextInBlock ? MIN_WRAPPED_NAME_SCORE : MIN_NAME_SCORE)
  );
}

/**
 * Reads the people that the main layout does not cover: hosts shown above a
 * list, the large tile of a call, or a single name without a face.
 */
export function readRemainingEntries(
  unnamedFaces: readonly Face[],
  lines: readonly Line[],
  mainEntries: readonly Entry[],
): Entry[] {
  const usedBlocks = new Set(mainEntries.map(({ line }) => getBlockHead(line)));
  const names = lines.filter(
    line => isFullName(line) && !usedBlocks.has(getBlockHead(line)),
  );
  const entries = selectBestReading(readPhotoLayouts(unnamedFaces, names));
  if (entries.filter(entry => entry.face).length > 1) {
    return entries;
  }
  if (mainEntries.length === 0) {
    return names.filter(line => line.isConfirmed).map(createFacelessEntry);
  }
  // One face beside one line can be the user's own photo beside a page title.
  const fontSize = getMedianFontSize(mainEntries.map(entry => entry.line));
  return entries.filter(
    ({ face, line }) =>
      face &&
      (line.isConfirmed || getFontSimilarity(fontSize, line.fontSize) === 1),
  );
}
