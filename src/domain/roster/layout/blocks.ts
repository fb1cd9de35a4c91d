import { getQuantile } from '../statistics';
import type { Line } from '../types';
import { findNearY, isSameColumn } from './regions';
import { SAME_FONT_RATIO } from './style';

/** The baseline distance of stacked lines, in em of the larger line. */
const MIN_LINE_SPACING = 0.6;
const MAX_LINE_SPACING = 2.8;
const MAX_BLOCK_LINE_SPACING = 2.1;

/** A longer stack holds several people. */
const MAX_BLOCK_LENGTH = 5;
const WIDE_DISTANCE_QUANTILE = 0.85;
const SAME_DISTANCE_RATIO = 0.85;

function getLineSpacing(upper: Line, lower: Line): number {
  return (
    (lower.baseline - upper.baseline) / Math.max(upper.fontSize, lower.fontSize)
  );
}

function isStacked(upper: Line, lower: Line): boolean {
  const spacing = getLineSpacing(upper, lower);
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
    // The window extends twice as far up, since the line above may be larger.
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

/** Creates a test of whether two consecutive lines of `stack` describe one person. */
function createBlockTest(stack: Line[]): (upper: Line, lower: Line) => boolean {
  const distances = stack
    .slice(1)
    .map((line, index) => line.baseline - stack[index]!.baseline);
  const narrowDistance = getQuantile(distances, 0);
  // A long stack divides at its widest distances: at every line, if they are even.
  const dividingDistance =
    stack.length > MAX_BLOCK_LENGTH
      ? SAME_DISTANCE_RATIO * getQuantile(distances, WIDE_DISTANCE_QUANTILE)
      : Infinity;
  return (upper, lower) => {
    const distance = lower.baseline - upper.baseline;
    const startsLargerText =
      upper.previousInBlock !== null &&
      upper.fontSize < SAME_FONT_RATIO * lower.fontSize &&
      narrowDistance < SAME_DISTANCE_RATIO * distance;
    return (
      distance < dividingDistance &&
      getLineSpacing(upper, lower) <= MAX_BLOCK_LINE_SPACING &&
      !startsLargerText
    );
  };
}

/** Sets the block fields on `lines`, which are ordered by `centerY`. */
export function linkBlocks(lines: readonly Line[]): void {
  for (const stack of findStacks(lines).filter(({ length }) => length > 1)) {
    const isSameBlock = createBlockTest(stack);
    stack.forEach((line, index) => {
      const upper = stack[index - 1];
      if (upper && isSameBlock(upper, line)) {
        upper.nextInBlock = line;
        line.previousInBlock = upper;
        line.blockIndex = upper.blockIndex + 1;
      }
    });
  }
}

export function getBlockHead(line: Line): Line {
  let head = line;
  while (head.previousInBlock) {
    head = head.previousInBlock;
  }
  return head;
}
