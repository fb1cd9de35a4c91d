import { getSum, sortByScore } from '../statistics';
import type { Entry, Line, Pair } from '../types';
import { getHorizontalGap, getVerticalGap, isCaption } from './regions';
import { getMedianFontSize } from './style';

// The cost of a gap of one face size. Table columns can be far from the photo,
// but captions are close to it.
const HORIZONTAL_GAP_COST = 0.03;
const DIAGONAL_GAP_COST = 0.7;
const VERTICAL_GAP_COST = 0.9;

/** Priors for the less common positions of a name. */
const ABOVE_FACE_FACTOR = 0.7;
const LEFT_OF_FACE_FACTOR = 0.9;
const BELOW_RIGHT_FACTOR = 0.9;
const INSIDE_BLOCK_FACTOR = 0.85;

/** Distinguishes names from capitalised titles, companies and cities. */
const CONFIRMED_FACTOR = 1.5;

/** The weight of a name without a face; a face adds its support. */
const FACELESS_WEIGHT = 0.25;

function getSidePrior({ face, line }: Pair): number {
  if (line.left > face.right) {
    // A caption below and to the right usually belongs to the next tile.
    return line.top > face.bottom && isCaption({ face, line })
      ? BELOW_RIGHT_FACTOR
      : 1;
  }
  if (line.bottom < face.top) {
    return ABOVE_FACE_FACTOR;
  }
  return line.right < face.left && line.top < face.bottom
    ? LEFT_OF_FACE_FACTOR
    : 1;
}

/** Rates from 0 to 1 how plausible the position of `line` is for the name of `face`. */
export function getProximity({ face, line }: Pair): number {
  const gapX = getHorizontalGap(face, line) / face.size;
  const gapY = getVerticalGap(face, line) / face.size;
  const cost =
    HORIZONTAL_GAP_COST * gapX +
    VERTICAL_GAP_COST * gapY +
    DIAGONAL_GAP_COST * gapX * Math.min(gapY, 1);
  return getSidePrior({ face, line }) / (1 + cost);
}

/** Names rarely repeat, unlike roles, statuses and buttons. */
export function getDistinctNameScore(line: Line): number {
  return (
    (line.nameScore * (line.isConfirmed ? CONFIRMED_FACTOR : 1)) /
    line.repeatCount
  );
}

export function createFacelessEntry(line: Line): Entry {
  return { line, face: null, faceSupport: 0 };
}

export function createPairedEntry({ face, line }: Pair, fit = 1): Entry {
  return { line, face, faceSupport: fit * getProximity({ face, line }) };
}

function scoreEntry({ line, faceSupport }: Entry): number {
  return (
    getDistinctNameScore(line) *
    (line.blockIndex === 0 ? 1 : INSIDE_BLOCK_FACTOR) *
    (FACELESS_WEIGHT + faceSupport)
  );
}

/** Rates one reading of the screenshot: many distinct, prominent names near faces. */
export function scoreEntries(entries: readonly Entry[]): number {
  return (
    getSum(entries.map(scoreEntry)) *
    getMedianFontSize(entries.map(({ line }) => line))
  );
}

export function selectBestReading(readings: readonly Entry[][]): Entry[] {
  return sortByScore(readings, scoreEntries)[0] ?? [];
}
