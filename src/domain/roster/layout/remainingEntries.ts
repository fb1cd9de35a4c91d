import type { Entry, Face, Line } from '../types';
import { getBlockHead } from './blocks';
import { readPhotoLayouts } from './photoLayout';
import { getDistinctNameScore, selectBestReading } from './scoring';

/** Outside the main layout, only a line with the full form of a name counts. */
const MIN_NAME_SCORE = 0.9;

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
    line =>
      getDistinctNameScore(line) >= MIN_NAME_SCORE &&
      !usedBlocks.has(getBlockHead(line)),
  );
  const entries = selectBestReading(readPhotoLayouts(unnamedFaces, names));
  if (entries.filter(entry => entry.face).length > 1) {
    return entries;
  }
  // One face beside one line can be the user's own photo beside a page title.
  const knownEntries = entries.filter(
    ({ face, line }) => face && line.isConfirmed,
  );
  return knownEntries.length > 0 || mainEntries.length > 0
    ? knownEntries
    : names
        .filter(line => line.isConfirmed)
        .map(line => ({ line, face: null }));
}
