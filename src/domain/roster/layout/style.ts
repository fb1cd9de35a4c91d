import { clamp } from '../../geometry';
import { getMedian } from '../statistics';
import type { Line } from '../types';

/** Font size ratios at which two lines count as different and as the same. */
const DIFFERENT_FONT_RATIO = 0.7;
export const SAME_FONT_RATIO = 0.92;

const OTHER_BLOCK_INDEX_FACTOR = 0.5;

export function getMedianFontSize(lines: readonly Line[]): number {
  return getMedian(lines.map(line => line.fontSize));
}

/** Rates two font sizes from 0 (clearly different) to 1 (equal within noise). */
export function getFontSimilarity(a: number, b: number): number {
  const ratio = a < b ? a / b : b / a;
  return clamp(
    (ratio - DIFFERENT_FONT_RATIO) / (SAME_FONT_RATIO - DIFFERENT_FONT_RATIO),
    0,
    1,
  );
}

/** Rates from 0 to 1 whether `line` has the font size and block index of `reference`. */
export function getStyleSimilarity(
  reference: Pick<Line, 'fontSize' | 'blockIndex'>,
  line: Line,
): number {
  return (
    getFontSimilarity(reference.fontSize, line.fontSize) *
    (reference.blockIndex === line.blockIndex ? 1 : OTHER_BLOCK_INDEX_FACTOR)
  );
}

/** Creates a function that rates from 0 to 1 how much a line resembles `names` in style and form. */
export function createSimilarityRater(
  names: readonly Line[],
): (line: Line) => number {
  const style = {
    fontSize: getMedianFontSize(names),
    blockIndex: getMedian(names.map(line => line.blockIndex)),
  };
  const typicalScore = getMedian(names.map(line => line.nameScore));
  return line =>
    getStyleSimilarity(style, line) *
    Math.min(line.nameScore / typicalScore, 1);
}
