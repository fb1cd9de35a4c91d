import { getMean, isMajority } from '../statistics';
import { FAMILY_NAME_HEADER, GIVEN_NAME_HEADER } from '../text/vocabulary';
import { countNameWords, hasHanCharacter } from '../text/words';
import type { Line } from '../types';
import { findAdjacentCell, findHeader } from './columns';

// What a column without a header needs to count as half of the names.
const MIN_MEAN_SCORE = 0.5;
const MIN_DISTINCT_SHARE = 0.55;

/** The least share of the rows that have a cell in both columns. */
const MIN_ROW_SHARE = 0.75;

export function hasSingleWords(cells: readonly Line[]): boolean {
  return isMajority(
    cells,
    ({ name }) => countNameWords(name) === 1 && !hasHanCharacter(name),
  );
}

function resemblesNamePart(cells: Line[]): boolean {
  return (
    hasSingleWords(cells) &&
    getMean(cells.map(cell => cell.nameScore)) >= MIN_MEAN_SCORE &&
    new Set(cells.map(cell => cell.name)).size >=
      MIN_DISTINCT_SHARE * cells.length
  );
}

/**
 * Joins `names` with an adjacent column if one holds the given names and the
 * other the family names. Returns the cells of each name in spoken order, or
 * null for any other layout.
 */
export function joinSplitNames(
  names: Line[],
  lines: readonly Line[],
): Map<Line, Line[]> | null {
  if (!hasSingleWords(names)) {
    return null;
  }
  const nameSet = new Set(names);
  const hasHeader = (cells: Line[], ...patterns: RegExp[]): boolean =>
    findHeader(cells, lines, patterns) !== undefined;
  const hasPartHeader = (cells: Line[]): boolean =>
    hasHeader(cells, GIVEN_NAME_HEADER, FAMILY_NAME_HEADER);
  const isPartColumn = hasPartHeader(names) ? hasPartHeader : resemblesNamePart;

  for (const side of ['left', 'right'] as const) {
    const neighbours = names.map(name => findAdjacentCell(name, lines, side));
    const cells = neighbours.filter(
      (cell): cell is Line => cell !== undefined && !nameSet.has(cell),
    );
    if (cells.length >= MIN_ROW_SHARE * names.length && isPartColumn(cells)) {
      const isFamilyNameLeft = hasHeader(
        side === 'left' ? cells : names,
        FAMILY_NAME_HEADER,
      );
      const isCellFirst = (side === 'left') !== isFamilyNameLeft;
      return new Map(
        names.map((name, index) => {
          const cell = neighbours[index];
          const parts = cell && cell.nameScore > 0 ? [name, cell] : [name];
          return [name, isCellFirst ? parts.reverse() : parts];
        }),
      );
    }
  }
  return null;
}
