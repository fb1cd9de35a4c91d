import {
  getMean,
  getMedian,
  getSum,
  isMajority,
  sortByScore,
} from '../statistics';
import {
  FAMILY_NAME_HEADER,
  FULL_NAME_HEADER,
  GIVEN_NAME_HEADER,
} from '../text/vocabulary';
import type { Entry, Line } from '../types';
import { findColumns, findHeader } from './columns';
import { compareByPosition, findNearY, getRowPitches } from './regions';
import {
  createFacelessEntry,
  getDistinctNameScore,
  scoreEntries,
} from './scoring';
import { hasSingleWords, joinSplitNames } from './splitNames';
import { getFontSimilarity, getMedianFontSize, SAME_FONT_RATIO } from './style';

const MIN_NAME_SCORE = 0.3;
/** A list number or bullet is evidence enough for an unusual name. */
const MIN_MARKED_NAME_SCORE = 0.15;
const MIN_SIMILARITY = 0.5;
/** Without faces, a column needs this sum of name scores to count as a list of people. */
const MIN_COLUMN_SCORE = 1.5;
/** The share of the names' mean score that other lines need to be names too. */
const PEER_SCORE_RATIO = 0.75;
/** The largest distance between consecutive names, in row pitches. */
const MAX_REGULAR_GAP = 1.25;
/** Lines with no confirmed name, where this many are expected, are another field. */
const SIGNIFICANT_CONFIRMED_COUNT = 3.5;
const NAME_HEADER_FACTOR = 3;
/** Single words score low, but two columns of them are full names. */
const SPLIT_NAME_FACTOR = 2;

function getMeanScore(lines: readonly Line[]): number {
  return getMean(lines.map(line => line.nameScore / line.repeatCount));
}

function scoreNames(names: Line[]): number {
  return scoreEntries(names.map(createFacelessEntry));
}

/** Tests whether `lines`, taken together, are more names like `names`. */
function arePeers(names: Line[], lines: Line[]): boolean {
  const isConfirmed = (line: Line): boolean => line.isConfirmed;
  const expectedConfirmedCount =
    (lines.length * names.filter(isConfirmed).length) / names.length;
  return (
    (lines.some(isConfirmed) ||
      expectedConfirmedCount < SIGNIFICANT_CONFIRMED_COUNT) &&
    getMeanScore(lines) >= PEER_SCORE_RATIO * getMeanScore(names) &&
    getMedianFontSize(lines) >= SAME_FONT_RATIO * getMedianFontSize(names)
  );
}

/** Drops the subtitles, unless the blocks of `column` are groups of names. */
function dropSubtitles(column: Line[]): Line[] {
  const levels: Line[][] = [];
  for (const line of column) {
    (levels[line.blockIndex] ??= []).push(line);
  }
  const [names = [], ...others] = sortByScore(
    levels.filter(Boolean),
    scoreNames,
  );
  return [names, ...others.filter(level => arePeers(names, level))]
    .flat()
    .sort(compareByPosition);
}

/** Keeps the lines that have the column's list marker or, if it has none, its font and form. */
function keepTypicalLines(lines: Line[]): Line[] {
  const names = lines.filter(line => line.nameScore >= MIN_NAME_SCORE);
  const fontSize = getMedianFontSize(names);
  const typicalScore = getMedian(names.map(line => line.nameScore));
  const needsMarker = isMajority(names, line => line.hasListMarker);
  return lines.filter(line =>
    needsMarker
      ? line.hasListMarker && line.nameScore > MIN_MARKED_NAME_SCORE
      : getFontSimilarity(fontSize, line.fontSize) *
          Math.min(line.nameScore / typicalScore, 1) >=
        MIN_SIMILARITY,
  );
}

/** Drops the lines that stand apart: far from every name, or weak and after a gap, as headings are. */
function dropHeadings(names: Line[]): Line[] {
  const pitch = getMedian(getRowPitches(names));
  const typicalScore = getMedian(names.map(line => line.nameScore));
  return names.filter((line, index) => {
    const gapAbove =
      (line.centerY - (names[index - 1]?.centerY ?? -Infinity)) / pitch;
    const gapBelow =
      ((names[index + 1]?.centerY ?? Infinity) - line.centerY) / pitch;
    if (line.hasListMarker || line.isConfirmed || gapAbove <= MAX_REGULAR_GAP) {
      return true;
    }
    return (
      line.nameScore >= PEER_SCORE_RATIO * typicalScore &&
      gapBelow <= MAX_REGULAR_GAP
    );
  });
}

interface NameColumn {
  names: Line[];
  hasNameHeader: boolean;
  score: number;
}

function readColumn(column: Line[], lines: readonly Line[]): NameColumn {
  const cells = dropHeadings(keepTypicalLines(dropSubtitles(column)));
  const header = findHeader(cells, lines, [
    FULL_NAME_HEADER,
    GIVEN_NAME_HEADER,
    FAMILY_NAME_HEADER,
  ]);
  const names = cells.filter(line => !header || line.top > header.centerY);
  const score =
    scoreNames(names) *
    (header ? NAME_HEADER_FACTOR : 1) *
    (joinSplitNames(names, lines) ? SPLIT_NAME_FACTOR : 1);
  return { names, hasNameHeader: header !== undefined, score };
}

/** Tests whether `other` continues the list of `main`, rather than being another field of its table. */
function continuesList(main: NameColumn, other: NameColumn): boolean {
  return (
    main.hasNameHeader === other.hasNameHeader &&
    isMajority(
      other.names,
      line => findNearY(main.names, line.centerY, line.fontSize / 2).length > 0,
    ) &&
    !hasSingleWords(main.names) &&
    !hasSingleWords(other.names) &&
    arePeers(main.names, other.names) &&
    getMedianFontSize(main.names) >=
      SAME_FONT_RATIO * getMedianFontSize(other.names)
  );
}

/** Reads the names from their alignment and style alone, without faces. */
export function readTextLayout(lines: readonly Line[]): Entry[] {
  const columns = findColumns(lines)
    .filter(column => column.length > 1)
    .map(column => readColumn(column, lines))
    .filter(
      ({ names }) =>
        getSum(names.map(getDistinctNameScore)) >= MIN_COLUMN_SCORE,
    );
  const [main, ...others] = sortByScore(columns, column => column.score);
  if (!main) {
    return [];
  }
  return [main, ...others.filter(other => continuesList(main, other))].flatMap(
    ({ names }) => names.map(createFacelessEntry),
  );
}
