import { getMedian, getSum } from '../statistics';
import type { Entry, Line, Pair } from '../types';
import { getHorizontalGap, getVerticalGap } from './regions';

// The cost of a gap of one face size. Table columns can be far from the photo,
// but captions are close to it.
const HORIZONTAL_GAP_COST = 0.03;
const DIAGONAL_GAP_COST = 0.25;
const VERTICAL_GAP_COST = 0.4;

/** Priors for the less common positions of a name. */
const ABOVE_FACE_FACTOR = 0.8;
const LEFT_OF_FACE_FACTOR = 0.9;
const INSIDE_BLOCK_FACTOR = 0.85;

/** The weight of a name without a face; a face adds its proximity. */
const FACELESS_WEIGHT = 0.25;

/** Rates from 0 to 1 how plausible the position of `line` is for the name of `face`. */
export function getProximity({ face, line }: Pair): number {
  const gapX = getHorizontalGap(face, line) / face.size;
  const gapY = getVerticalGap(face, line) / face.size;
  const cost =
    HORIZONTAL_GAP_COST * gapX +
    VERTICAL_GAP_COST * gapY +
    DIAGONAL_GAP_COST * gapX * Math.min(gapY, 1);
  const isAbove = line.bottom < face.top && line.left < face.right;
  const isLeft = line.right < face.left && gapY === 0;
  return (
    ((isAbove ? ABOVE_FACE_FACTOR : 1) * (isLeft ? LEFT_OF_FACE_FACTOR : 1)) /
    (1 + cost)
  );
}

/** Names rarely repeat, unlike roles, statuses and buttons. */
export function getDistinctNameScore(line: Line): number {
  return line.nameScore / line.repeatCount;
}

function scoreEntry({ face, line }: Entry): number {
  return (
    getDistinctNameScore(line) *
    (line.blockIndex === 0 ? 1 : INSIDE_BLOCK_FACTOR) *
    (FACELESS_WEIGHT + (face ? getProximity({ face, line }) : 0))
  );
}

/** Rates one reading of the screenshot: many distinct, prominent names near faces. */
export function scoreEntries(entries: readonly Entry[]): number {
  return (
    getSum(entries.map(scoreEntry)) *
    getMedian(entries.map(({ line }) => line.fontSize))
  );
}
