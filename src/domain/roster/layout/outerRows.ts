import { getMean, getQuantile } from '../statistics';
import { hasLabelWord } from '../text/words';
import type { Line } from '../types';
import { findNearY, getRowPitches, isSameRow } from './regions';
import { createSimilarityRater } from './style';

/** How far the distance of an outer row may fall outside the usual pitches, as a share of them. */
const PITCH_TOLERANCE = 0.15;
const USUAL_PITCH_QUANTILE = 0.75;
/** The mean similarity below which a row of captions may be a toolbar. */
const MIN_CAPTION_SIMILARITY = 0.7;

/** Groups `names`, which are ordered by `centerY`, by row. */
function groupRows(names: readonly Line[]): Line[][] {
  const rows: Line[][] = [];
  for (const line of names) {
    const row = rows[rows.length - 1];
    if (row && isSameRow(row[0]!, line)) {
      row.push(line);
    } else {
      rows.push([line]);
    }
  }
  return rows;
}

/** Tests whether the distance from `row` to `neighbour` is a usual pitch of `innerRows`. */
function hasUsualPitch(
  row: Line[],
  neighbour: Line[],
  innerRows: Line[][],
): boolean {
  const pitches = getRowPitches(innerRows.flat());
  const distance = Math.abs(row[0]!.centerY - neighbour[0]!.centerY);
  return (
    distance >=
      (1 - PITCH_TOLERANCE) * getQuantile(pitches, 1 - USUAL_PITCH_QUANTILE) &&
    distance <=
      (1 + PITCH_TOLERANCE) * getQuantile(pitches, USUAL_PITCH_QUANTILE)
  );
}

function hasLabelBeside(name: Line, lines: readonly Line[]): boolean {
  return findNearY(lines, name.centerY, name.fontSize).some(
    line => isSameRow(name, line) && hasLabelWord(line.name),
  );
}

interface Layout {
  pairedNames: readonly Line[];
  hasCaptions: boolean;
  lines: readonly Line[];
}

/**
 * Drops the first and last rows of `names` while they break the spacing or the
 * style of the rest. Titles and tab bars often align with a list by chance.
 */
export function trimOuterRows(
  names: readonly Line[],
  { pairedNames, hasCaptions, lines }: Layout,
): Line[] {
  const paired = new Set(pairedNames);
  const getSimilarity = createSimilarityRater(pairedNames);
  const rows = groupRows(names);

  const isOutside = (row: Line[], neighbour: Line[]): boolean => {
    if (row.some(line => line.isConfirmed)) {
      return false;
    }
    const isWeak =
      hasCaptions && getMean(row.map(getSimilarity)) < MIN_CAPTION_SIMILARITY;
    if (row.some(line => paired.has(line))) {
      // A tab bar can cover the captions of the last row of photos.
      return isWeak && hasLabelBeside(row[0]!, lines);
    }
    const innerRows = rows.filter(other => other !== row);
    return (
      isWeak ||
      (innerRows.length > 1
        ? !hasUsualPitch(row, neighbour, innerRows)
        : hasCaptions && row.length === 1)
    );
  };

  while (rows.length > 1 && isOutside(rows[0]!, rows[1]!)) {
    rows.shift();
  }
  while (
    rows.length > 1 &&
    isOutside(rows[rows.length - 1]!, rows[rows.length - 2]!)
  ) {
    rows.pop();
  }
  return rows.flat();
}
