import { getQuantile } from '../statistics';
import type { Line } from '../types';
import { findNearY, isSameColumn } from './regions';

/** The baseline distance of stacked lines, in em of the larger line. */
const MIN_LINE_SPACING = 0.6;
const MAX_LINE_SPACING = 2.1;

/** A longer stack holds several people. */
const MAX_BLOCK_LENGTH = 5;
const WIDE_SPACING_QUANTILE = 0.85;
const WIDE_SPACING_TOLERANCE = 0.85;

function isStacked(upper: Line, lower: Line): boolean {
  const spacing =
    (lower.baseline - upper.baseline) /
    Math.max(upper.fontSize, lower.fontSize);
  return (
    spacing >= MIN_LINE_SPACING &&
    spacing <= MAX_LINE_SPACING &&
    isSameColumn(upper, lower)
  );
}

function findStacks(lines: readonly Line[]): Line[][] {
  const stacks: Line[][] = [];
  const stacksByLastLine = new Map<Line, Line[]>();
  for (const line of lines) {
    // The line above may be up to twice as large.
    const radius = MAX_LINE_SPACING * line.fontSize;
    const upper = findNearY(lines, line.centerY - radius, radius)
      .reverse()
      .find(other => stacksByLastLine.has(other) && isStacked(other, line));
    const stack = (upper && stacksByLastLine.get(upper)) ?? [];
    if (upper) {
      stacksByLastLine.delete(upper);
    } else {
      stacks.push(stack);
    }
    stack.push(line);
    stacksByLastLine.set(line, stack);
  }
  return stacks;
}

/** Returns the spacing at which `stack` divides into blocks. An evenly spaced list divides at every line. */
function getBlockSpacing(stack: Line[]): number {
  if (stack.length <= MAX_BLOCK_LENGTH) {
    return Infinity;
  }
  const spacings = stack
    .slice(1)
    .map((line, index) => line.baseline - stack[index]!.baseline);
  return WIDE_SPACING_TOLERANCE * getQuantile(spacings, WIDE_SPACING_QUANTILE);
}

/** Sets the block fields on `lines`, which are ordered by `centerY`. */
export function linkBlocks(lines: readonly Line[]): void {
  for (const stack of findStacks(lines)) {
    const blockSpacing = getBlockSpacing(stack);
    stack.forEach((line, index) => {
      const upper = stack[index - 1];
      if (upper && line.baseline - upper.baseline < blockSpacing) {
        upper.nextInBlock = line;
        line.previousInBlock = upper;
        line.blockIndex = upper.blockIndex + 1;
      }
    });
  }
}
