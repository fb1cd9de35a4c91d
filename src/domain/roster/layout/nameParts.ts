import { getMean, getQuantile, isMajority } from '../statistics';
import {
  FAMILY_NAME_HEADER,
  GIVEN_NAME_HEADER,
  NAME_PARTICLES,
} from '../text/vocabulary';
import { countNameWords, hasHanCharacter, isSingleWord } from '../text/words';
import type { Line } from '../types';
import { findAdjacentCell, findHeader } from './columns';

import { getDistinctNameScore } from './scoring';
import { getFontSimilarity, getMedianFontSize, SAME_FONT_RATIO } from './style';

/** The lines that make up each name, in spoken order, by its first line. */
export type NameParts = Map<Line, Line[]>;

const MIN_PART_SCORE = 0.3;
const MIN_COLUMN_SCORE = 0.45;
const MIN_FONT_SIMILARITY = 0.6;
const MAX_LINE_COUNT = 3;
/** A layout has subtitles if more than this share of its names has a line below. */
const MIN_SUBTITLE_SHARE = 0.3;

/** Joins separate columns of given and family names. Returns null for any other layout. */
function joinNameColumns(
  names: Line[],
  lines: readonly Line[],
): NameParts | null {
  if (!isMajority(names, line => isSingleWord(line.name))) {
    return null;
  }
  const nameSet = new Set(names);
  const hasHeader = (cells: Line[]): boolean =>
    findHeader(cells, lines, [GIVEN_NAME_HEADER, FAMILY_NAME_HEADER]) !==
    undefined;
  for (const side of ['left', 'right'] as const) {
    const neighbours = names.map(name => findAdjacentCell(name, lines, side));
    const cells = neighbours.filter(
      (cell): cell is Line => cell !== undefined && !nameSet.has(cell),
    );
    const isNameColumn = hasHeader(names)
      ? hasHeader(cells)
      : isMajority(cells, cell => isSingleWord(cell.name)) &&
        getMean(cells.map(getDistinctNameScore)) >= MIN_COLUMN_SCORE;
    if (isNameColumn && cells.length * 2 > names.length) {
      const leftCells = side === 'left' ? cells : names;
      const isFamilyNameLeft =
        findHeader(leftCells, lines, [FAMILY_NAME_HEADER]) !== undefined;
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

/** Tests whether `line` reads as the start of a longer name. */
function isIncomplete({ name, text }: Line): boolean {
  return (
    isSingleWord(name) ||
    /[-,]$/.test(text) ||
    NAME_PARTICLES.has(name.slice(name.lastIndexOf(' ') + 1))
  );
}

function getWidth(line: Line): number {
  return line.right - line.left;
}

/** Creates a test of whether `next`, the line below `line`, continues one of `names`. */
function createWrapTest(names: Line[]): (line: Line, next: Line) => boolean {
  const nameSet = new Set(names);
  const nameSize = getMedianFontSize(names);
  const maxWidth = getQuantile(names.map(getWidth), 1);
  const completeNames = names.filter(line => !isIncomplete(line));
  const subtitles = completeNames.flatMap(line => line.nextInBlock ?? []);
  const hasSubtitles =
    subtitles.length > MIN_SUBTITLE_SHARE * completeNames.length;
  const subtitleSize = getMedianFontSize(subtitles);
  const hasSmallerSubtitles =
    hasSubtitles && subtitleSize < SAME_FONT_RATIO * nameSize;
  const minSize = hasSmallerSubtitles ? (nameSize + subtitleSize) / 2 : 0;

  // "Mary Beth" reads as complete. It continues only with a single family name
  // that did not fit, and that cannot be the subtitle.
  const isOverflow = (line: Line, next: Line): boolean =>
    countNameWords(next.name) === 1 &&
    getWidth(line) + getWidth(next) > maxWidth &&
    (!hasSubtitles || (hasSmallerSubtitles && next.nextInBlock !== null));

  return (line, next) =>
    !nameSet.has(next) &&
    !hasHanCharacter(line.name + next.name) &&
    next.nameScore >= MIN_PART_SCORE &&
    next.fontSize >= minSize &&
    getFontSimilarity(nameSize, next.fontSize) >= MIN_FONT_SIMILARITY &&
    (isIncomplete(line) || isOverflow(line, next));
}

/** Joins each name with the lines onto which it wraps. */
function joinWrappedLines(names: Line[]): NameParts {
  const continuesName = createWrapTest(names);
  return new Map(
    names.map(name => {
      const parts = [name];
      let last = name;
      while (
        last.nextInBlock &&
        parts.length < MAX_LINE_COUNT &&
        continuesName(last, last.nextInBlock)
      ) {
        last = last.nextInBlock;
        parts.push(last);
      }
      return [name, parts];
    }),
  );
}

/** Finds the rest of each name that spans several lines or table cells. */
export function findNameParts(
  names: Line[],
  lines: readonly Line[],
): NameParts {
  return joinNameColumns(names, lines) ?? joinWrappedLines(names);
}
