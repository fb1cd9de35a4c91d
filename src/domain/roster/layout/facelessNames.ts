import { getMedian, getQuantile, sortByScore } from '../statistics';
import type { Line, Pair } from '../types';
import {
  compareByPosition,
  findNearY,
  getHorizontalGap,
  getRowPitches,
  getVerticalGap,
  isSameColumn,
  isSameRow,
} from './regions';
import { getStyleSimilarity, type Template } from './templates';

const MIN_SIMILARITY = 0.45;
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
  const style = {
    fontSize: getMedian(names.map(line => line.fontSize)),
    blockIndex: getMedian(names.map(line => line.blockIndex)),
  };
  const typicalScore = getMedian(names.map(line => line.nameScore));
  const getSimilarity = (line: Line): number =>
    getStyleSimilarity(style, line) *
    Math.min(line.nameScore / typicalScore, 1);
  const nameSet = new Set(names);
  return sortByScore(
    lines.filter(
      line =>
        !nameSet.has(line) &&
        line.repeatCount <= MAX_REPEAT_COUNT &&
        getSimilarity(line) >= MIN_SIMILARITY,
    ),
    getSimilarity,
  );
}

/** Returns the smallest distance between `names` in one row, or null for a single column. */
function getColumnPitch(names: Line[]): number | null {
  const distances = names.flatMap(name =>
    findNearY(names, name.centerY, name.fontSize)
      .filter(other => other.left > name.right)
      .map(other => other.centerX - name.centerX),
  );
  return distances.length > 0 ? getQuantile(distances, 0) : null;
}

function isNextColumn(
  template: Template,
  columnPitch: number | null,
  a: Line,
  b: Line,
): boolean {
  const distance = Math.abs(a.centerX - b.centerX);
  if (columnPitch === null) {
    // Captions form grids. Beside a name in a list are only its other fields.
    return (
      getVerticalGap(template.face, template.line) > 0 &&
      template.line.left < template.face.right &&
      distance > template.face.size
    );
  }
  // The measured pitch spans two columns if the faces between them are missing.
  return [columnPitch, columnPitch / 2].some(
    pitch => Math.abs(distance - pitch) <= COLUMN_PITCH_TOLERANCE * columnPitch,
  );
}

/** Keeps the `candidates` that a chain of neighbouring cells links to `names`. */
function keepConnected(
  template: Template,
  names: Line[],
  candidates: Line[],
  maxDistance: number,
): Line[] {
  const columnPitch = getColumnPitch(names);
  const sorted = [...candidates].sort(compareByPosition);
  const connected = new Set(names);
  // Iteration also visits the lines that are added on the way.
  for (const name of connected) {
    for (const line of findNearY(sorted, name.centerY, maxDistance)) {
      if (
        isSameColumn(name, line) ||
        (isSameRow(name, line) &&
          isNextColumn(template, columnPitch, name, line))
      ) {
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
  for (const line of candidates) {
    const isOccupied = findNearY(sorted, line.centerY, minDistance).some(
      other => accepted.has(other) && getHorizontalGap(line, other) === 0,
    );
    if (!isOccupied) {
      accepted.add(line);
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
  const pitch = getMedian(
    getRowPitches(keepSeparated(names, candidates, minDistance)),
  );
  return keepSeparated(
    names,
    candidates,
    Math.max(minDistance, MIN_ROW_DISTANCE * pitch),
  );
}
