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
import { isSingleWord } from '../text/words';
import type { Entry, Line } from '../types';
import { findColumns, findHeader } from './columns';
import { compareByPosition, getFontSimilarity, getRowPitches } from './regions';
import { getDistinctNameScore, scoreEntries } from './scoring';

const MIN_NAME_SCORE = 0.3;
const MIN_SIMILARITY = 0.5;
/** Without faces, a column needs this sum of name scores to count as a list of people. */
const MIN_COLUMN_SCORE = 1.5;
/** The share of the names' mean score and font size that other lines need to be names too. */
const PEER_SCORE_RATIO = 0.85;
const PEER_FONT_RATIO = 0.92;
/** A line further than this many row pitches from both neighbours is outside the list. */
const MAX_ROW_DISTANCE = 4;
const NAME_HEADER_FACTOR = 3;

function getFontSize(lines: readonly Line[]): number {
  return getMedian(lines.map(line => line.fontSize));
}

function getMeanScore(lines: readonly Line[]): number {
  return getMean(lines.map(getDistinctNameScore));
}

function scoreNames(names: Line[]): number {
  return scoreEntries(names.map(line => ({ line, face: null })));
}

/** Tests whether `lines`, taken together, are more names like `names`. */
function arePeers(names: Line[], lines: Line[]): boolean {
  return (
    getMeanScore(lines) >= PEER_SCORE_RATIO * getMeanScore(names) &&
    getFontSize(lines) >= PEER_FONT_RATIO * getFontSize(names)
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

function keepTypicalLines(lines: Line[]): Line[] {
  const names = lines.filter(line => line.nameScore >= MIN_NAME_SCORE);
  const fontSize = getFontSize(names);
  const typicalScore = getMedian(names.map(line => line.nameScore));
  const needsMarker = isMajority(names, line => line.hasListMarker);
  return lines.filter(line =>
    needsMarker
      ? line.hasListMarker &&
        line.nameScore > (MIN_NAME_SCORE * typicalScore) / 2
      : getFontSimilarity(fontSize, line.fontSize) *
          Math.min(line.nameScore / typicalScore, 1) >=
        MIN_SIMILARITY,
  );
}

function dropIsolatedLines(names: Line[]): Line[] {
  const maxDistance = MAX_ROW_DISTANCE * getMedian(getRowPitches(names));
  return names.filter((line, index) =>
    [names[index - 1], names[index + 1]].some(
      other => other && Math.abs(other.centerY - line.centerY) <= maxDistance,
    ),
  );
}

interface NameColumn {
  names: Line[];
  hasNameHeader: boolean;
}

function readColumn(column: Line[], lines: readonly Line[]): NameColumn {
  const names = dropIsolatedLines(keepTypicalLines(dropSubtitles(column)));
  const header = findHeader(names, lines, [
    FULL_NAME_HEADER,
    GIVEN_NAME_HEADER,
    FAMILY_NAME_HEADER,
  ]);
  return {
    names: header ? names.filter(line => line.top > header.centerY) : names,
    hasNameHeader: header !== undefined,
  };
}

/** Tests whether `other` continues the list of `main`, rather than being another field of its table. */
function continuesList(main: NameColumn, other: NameColumn): boolean {
  return (
    main.hasNameHeader === other.hasNameHeader &&
    !isMajority(other.names, line => isSingleWord(line.name)) &&
    arePeers(main.names, other.names) &&
    getFontSize(main.names) >= PEER_FONT_RATIO * getFontSize(other.names)
  );
}

/** Reads the names from their alignment and style alone, without faces. */
export function readTextLayout(lines: readonly Line[]): Entry[] {
  const columns = findColumns(lines)
    .map(column => readColumn(column, lines))
    .filter(
      ({ names }) =>
        getSum(names.map(getDistinctNameScore)) >= MIN_COLUMN_SCORE,
    );
  const [main, ...others] = sortByScore(
    columns,
    ({ names, hasNameHeader }) =>
      scoreNames(names) * (hasNameHeader ? NAME_HEADER_FACTOR : 1),
  );
  if (!main) {
    return [];
  }
  return [main, ...others.filter(other => continuesList(main, other))].flatMap(
    ({ names }) => names.map(line => ({ line, face: null })),
  );
}
