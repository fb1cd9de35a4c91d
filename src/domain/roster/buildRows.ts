import { MAX_NAME_LENGTH } from '../limits';

import { findNote } from './layout/notes';
import { compareByPosition } from './layout/regions';
import { joinSplitNames } from './layout/splitNames';
import { joinWrappedNames } from './layout/wrappedNames';
import { getMedian, isMajority } from './statistics';
import { parseName, startsWithFamilyName } from './text/parseName';
import type { Entry, Face, Line, RosterRow } from './types';

/** In face sizes, or in em without a face. */
const ROW_TOLERANCE = 0.75;

/** A row with the position that decides its reading order. */
export interface PositionedRow {
  row: RosterRow;
  x: number;
  y: number;
  /** Rows within this distance below `y` are on the same line of a grid. */
  rowTolerance: number;
}

function joinParts(parts: Line[]): string {
  return parts
    .map(part => part.text)
    .reduce((text, part) => text + (text.endsWith('-') ? '' : ' ') + part);
}

/** Builds the rows of `entries`, which share one layout. */
export function buildNamedRows(
  entries: readonly Entry[],
  lines: readonly Line[],
): PositionedRow[] {
  const names = entries.map(entry => entry.line).sort(compareByPosition);
  const nameParts = joinSplitNames(names, lines) ?? joinWrappedNames(names);
  const nameLines = new Set([...nameParts.values()].flat());
  const isFamilyNameFirst = isMajority(
    names,
    ({ text }) => text.includes(',') && startsWithFamilyName(text),
  );
  return entries.map(({ face, line }) => {
    const parts = nameParts.get(line) ?? [line];
    const { name, detail } =
      parts.length > 1 || isFamilyNameFirst
        ? parseName(joinParts(parts), isFamilyNameFirst)
        : line;
    const note = findNote(detail, parts, lines, nameLines);
    const row = {
      name: (name || line.name).slice(0, MAX_NAME_LENGTH),
      faceIndex: face?.index ?? null,
    };
    return {
      row: note ? { ...row, note } : row,
      x: line.centerX,
      y: line.centerY,
      rowTolerance: Math.max(line.fontSize, face?.size ?? 0) * ROW_TOLERANCE,
    };
  });
}

/** Builds a row for each of `faces`, positioned where `entries` have their names. */
export function buildUnnamedRows(
  faces: readonly Face[],
  entries: readonly Entry[],
): PositionedRow[] {
  const getOffset = (axis: 'centerX' | 'centerY'): number =>
    getMedian(
      entries.flatMap(({ face, line }) =>
        face ? line[axis] - face[axis] : [],
      ),
    );
  const offsetX = getOffset('centerX');
  const offsetY = getOffset('centerY');
  return faces.map(face => ({
    row: { name: '', faceIndex: face.index },
    x: face.centerX + offsetX,
    y: face.centerY + offsetY,
    rowTolerance: face.size * ROW_TOLERANCE,
  }));
}

/** Orders rows from top to bottom, and from left to right within a line of a grid. */
export function sortInReadingOrder(
  rows: readonly PositionedRow[],
): RosterRow[] {
  const gridLines: PositionedRow[][] = [];
  for (const row of [...rows].sort((a, b) => a.y - b.y)) {
    const gridLine = gridLines[gridLines.length - 1];
    const first = gridLine?.[0];
    if (
      first &&
      row.y - first.y <= Math.max(first.rowTolerance, row.rowTolerance)
    ) {
      gridLine.push(row);
    } else {
      gridLines.push([row]);
    }
  }
  return gridLines.flatMap(gridLine =>
    gridLine.sort((a, b) => a.x - b.x).map(({ row }) => row),
  );
}
