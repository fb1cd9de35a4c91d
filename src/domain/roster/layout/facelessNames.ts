import { getMedian, getQuantile, sortByScore } from '../statistics';
import type { Line, Pair } from '../types';
import { getBlockHead } from './blocks';
import {
  compareByPosition,
  findNearY,
  getHorizontalGap,
  getRowPitches,
  isCaption,
  isSameColumn,
  isSameRow,
  PITCH_SAMPLE_SIZE,
} from './regions';
import { createSimilarityRater } from './style';
import type { Template } from './templates';

const MIN_SIMILARITY = 0.45;
const MIN_CONFIRMED_SIMILARITY = 0.3;
/** Two people can share a name; more repeats indicate a label. */
const MAX_REPEAT_COUNT = 2;

/** The distance between the names in a column, in row pitches. A section heading widens it. */
const MIN_ROW_DISTANCE = 0.65;
const MAX_ROW_DISTANCE = 2.5;
/** The row pitch that is assumed where faces are too few to measure it, in cell heights. */
const DEFAULT_ROW_PITCH = 2;
const COLUMN_PITCH_TOLERANCE = 0.15;

/** Returns the height that a face and its name take together. */
function getCellHeight({ face, line }: Pair): number {
  return Math.max(face.bottom, line.bottom) - Math.min(face.top, line.top);
}

/** Lists the lines that resemble `names`, most similar first. */
function findSimilarLines(names: Line[], lines: readonly Line[]): Line[] {
  const getSimilarity = createSimilarityRater(names);
  const nameSet = new Set(names);
  return sortByScore(
    lines.filter(
      line =>
        !nameSet.has(line) &&
        line.repeatCount <= MAX_REPEAT_COUNT &&
        getSimilarity(line) >=
          (line.isConfirmed ? MIN_CONFIRMED_SIMILARITY : MIN_SIMILARITY),
    ),
    getSimilarity,
  );
}

/** Returns the smallest distance between `names` in one row, or null for a single column. */
function getColumnPitch(names: Line[]): number | null {
  const distances = names.slice(0, PITCH_SAMPLE_SIZE).flatMap(name =>
    findNearY(names, name.centerY, name.fontSize)
      .filter(other => other.left > name.right)
      .map(other => other.centerX - name.centerX),
  );
  return distances.length > 0 ? getQuantile(distances, 0) : null;
}

/** Creates a test of whether `line` is in the grid column next to `name`. */
function createColumnTest(
  template: Template,
  names: Line[],
): (name: Line, line: Line) => boolean {
  const pitch = getColumnPitch(names);
  if (pitch === null) {
    // Captions form grids. Beside a name in a list are only its other fields.
    return (name, line) =>
      isCaption(template) &&
      Math.abs(name.centerX - line.centerX) > template.face.size;
  }
  const centers = names.map(name => name.centerX);
  const [left, right] = [getQuantile(centers, 0), getQuantile(centers, 1)];
  return (name, line) => {
    const distance = Math.abs(name.centerX - line.centerX) / pitch;
    // The measured pitch spans several columns if the faces between them are missing.
    const isBetweenColumns =
      line.centerX > left && line.centerX < right && isCaption(template);
    return isBetweenColumns || Math.abs(distance - 1) <= COLUMN_PITCH_TOLERANCE;
  };
}

/** Keeps the `candidates` that a chain of neighbouring cells links to `names`. */
function keepConnected(
  template: Template,
  names: Line[],
  candidates: Line[],
  maxDistance: number,
): Line[] {
  const isNextColumn = createColumnTest(template, names);
  // A confirmed name may be off the grid: an indented reply, or a node of a chart.
  const isNeighbour = (name: Line, line: Line): boolean =>
    isSameRow(name, line)
      ? isNextColumn(name, line) || (line.isConfirmed && isCaption(template))
      : isSameColumn(name, line) ||
        (line.isConfirmed && getHorizontalGap(name, line) === 0);
  const sorted = [...candidates].sort(compareByPosition);
  const connected = new Set(names);
  // Iteration also visits the lines that are added on the way.
  for (const name of connected) {
    for (const line of findNearY(sorted, name.centerY, maxDistance)) {
      if (!connected.has(line) && isNeighbour(name, line)) {
        connected.add(line);
      }
    }
  }
  return candidates.filter(line => connected.has(line));
}

/** Drops each candidate that shares a cell with a name or with an earlier candidate. */
function keepSeparated(
  names: Line[],
  candidates: Line[],
  minDistance: number,
): Line[] {
  const sorted = [...names, ...candidates].sort(compareByPosition);
  const accepted = new Set(names);
  const usedBlocks = new Set(names.map(getBlockHead));
  for (const line of candidates) {
    const isOccupied = findNearY(sorted, line.centerY, minDistance).some(
      other => accepted.has(other) && getHorizontalGap(line, other) === 0,
    );
    if (!isOccupied && !usedBlocks.has(getBlockHead(line))) {
      accepted.add(line);
      usedBlocks.add(getBlockHead(line));
    }
  }
  return sorted.filter(line => accepted.has(line));
}

/**
 * Extends `pairedNames` with the people whose photo is missing or undetected,
 * and returns all names ordered by `centerY`.
 */
export function addFacelessNames(
  template: Template,
  pairedNames: readonly Line[],
  lines: readonly Line[],
): Line[] {
  const names = [...pairedNames].sort(compareByPosition);
  const cellHeight = getCellHeight(template);
  const pairedPitch =
    getMedian(getRowPitches(names)) || DEFAULT_ROW_PITCH * cellHeight;
  const candidates = keepConnected(
    template,
    names,
    findSimilarLines(names, lines),
    MAX_ROW_DISTANCE * pairedPitch,
  );
  // Missing faces inflate `pairedPitch`, so measure again with the candidates.
  const minDistance = Math.min(cellHeight, MIN_ROW_DISTANCE * pairedPitch);
  // Section headings widen some distances, so take the lower quartile.
  const pitch = getQuantile(
    getRowPitches(keepSeparated(names, candidates, minDistance)),
    0.25,
  );
  return keepSeparated(
    names,
    candidates,
    Math.max(minDistance, MIN_ROW_DISTANCE * pitch),
  );
}
