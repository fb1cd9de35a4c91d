import type { Line } from '../types';
import {
  findNearY,
  getHorizontalGap,
  isSameColumn,
  isSameRow,
} from './regions';
import { getFontSimilarity } from './style';

/** The number of recent lines of a column that a new line is compared with. */
const COMPARED_LINE_COUNT = 3;
const MAX_TITLE_COUNT = 4;
/** A header is about as large as its cells, unlike a page title. */
const MIN_HEADER_FONT_SIMILARITY = 0.25;

function countAlignedLines(column: Line[], line: Line): number {
  // A wide title can align with two columns, and must not merge them.
  if (getHorizontalGap(column[column.length - 1]!, line) > 0) {
    return 0;
  }
  return column
    .slice(-COMPARED_LINE_COUNT)
    .filter(other => isSameColumn(other, line)).length;
}

/** Groups `lines`, which are ordered by `centerY`, into aligned columns. */
export function findColumns(lines: readonly Line[]): Line[][] {
  const columns: Line[][] = [];
  for (const line of lines) {
    let bestColumn: Line[] | undefined;
    let bestCount = 0;
    for (const column of columns) {
      const count = countAlignedLines(column, line);
      if (count > bestCount) {
        bestColumn = column;
        bestCount = count;
      }
    }
    if (bestColumn) {
      bestColumn.push(line);
    } else {
      columns.push([line]);
    }
  }
  return columns;
}

/** Finds a table header above `cells` whose text matches one of `patterns`. */
export function findHeader(
  cells: readonly Line[],
  lines: readonly Line[],
  patterns: RegExp[],
): Line | undefined {
  // The first cells may be page titles above the header.
  const cell = cells[Math.min(Math.floor(cells.length / 2), MAX_TITLE_COUNT)];
  return (
    cell &&
    findNearY(lines, 0, cell.top).find(
      line =>
        getHorizontalGap(line, cell) === 0 &&
        getFontSimilarity(line.fontSize, cell.fontSize) >
          MIN_HEADER_FONT_SIMILARITY &&
        patterns.some(pattern => pattern.test(line.name)) &&
        findNearY(lines, line.centerY, line.fontSize).length > 1,
    )
  );
}

/** Finds the nearest line on one `side` of `name`, in the same row. */
export function findAdjacentCell(
  name: Line,
  lines: readonly Line[],
  side: 'left' | 'right',
): Line | undefined {
  return findNearY(lines, name.centerY, name.fontSize)
    .filter(
      line =>
        isSameRow(name, line) &&
        (side === 'left' ? line.right < name.left : line.left > name.right),
    )
    .sort((a, b) => getHorizontalGap(name, a) - getHorizontalGap(name, b))[0];
}
