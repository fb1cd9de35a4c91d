import type { Rectangle } from '../../geometry';
import type { Line, Pair, Region } from '../types';

// Tolerances in em. An icon or a list number can indent the left edge.
const ALIGNMENT_TOLERANCE = 0.6;
const INDENT_TOLERANCE = 1.6;

/** The number of names from which a pitch is measured, which bounds the work on a long roster. */
export const PITCH_SAMPLE_SIZE = 60;

export function createRegion({ x, y, width, height }: Rectangle): Region {
  return {
    left: x,
    right: x + width,
    top: y,
    bottom: y + height,
    centerX: x + width / 2,
    centerY: y + height / 2,
  };
}

export function compareByPosition(a: Region, b: Region): number {
  return a.centerY - b.centerY || a.left - b.left;
}

/** Returns the regions with `centerY` within `radius` of `y`. `sorted` is ordered by `centerY`. */
export function findNearY<Item extends Region>(
  sorted: readonly Item[],
  y: number,
  radius: number,
): Item[] {
  let start = 0;
  let end = sorted.length;
  while (start < end) {
    const middle = Math.floor((start + end) / 2);
    if (sorted[middle]!.centerY < y - radius) {
      start = middle + 1;
    } else {
      end = middle;
    }
  }
  while (end < sorted.length && sorted[end]!.centerY <= y + radius) {
    end++;
  }
  return sorted.slice(start, end);
}

export function getHorizontalGap(a: Region, b: Region): number {
  return Math.max(a.left - b.right, b.left - a.right, 0);
}

export function getVerticalGap(a: Region, b: Region): number {
  return Math.max(a.top - b.bottom, b.top - a.bottom, 0);
}

/** Tests whether the name is above or below its face, rather than beside it. */
export function isCaption({ face, line }: Pair): boolean {
  // A name to the right can sit slightly lower than the face and still be beside it.
  const minGap = line.left < face.right ? 0 : face.size / 4;
  return getVerticalGap(face, line) > minGap;
}

/** Tests whether the left edges, centres or right edges of two lines agree. */
export function isSameColumn(a: Line, b: Line): boolean {
  const em = Math.min(a.fontSize, b.fontSize);
  return (
    Math.abs(a.left - b.left) <= INDENT_TOLERANCE * em ||
    Math.abs(a.centerX - b.centerX) <= ALIGNMENT_TOLERANCE * em ||
    Math.abs(a.right - b.right) <= ALIGNMENT_TOLERANCE * em
  );
}

export function isSameRow(a: Line, b: Line): boolean {
  return (
    Math.abs(a.baseline - b.baseline) <=
    ALIGNMENT_TOLERANCE * Math.min(a.fontSize, b.fontSize)
  );
}

/** Returns the distance from each of the first `sorted` lines to the next one in its column. */
export function getRowPitches(sorted: readonly Line[]): number[] {
  const columnEnds: Line[] = [];
  const pitches: number[] = [];
  for (const line of sorted.slice(0, PITCH_SAMPLE_SIZE)) {
    const columnIndex = columnEnds.findIndex(end => isSameColumn(end, line));
    const previous = columnEnds[columnIndex];
    if (previous) {
      pitches.push(line.centerY - previous.centerY);
      columnEnds[columnIndex] = line;
    } else {
      columnEnds.push(line);
    }
  }
  return pitches;
}
