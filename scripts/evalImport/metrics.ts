import type { RosterRow } from '../../src/domain/roster';

export interface RowComparison {
  correctCount: number;
  unexpected: RosterRow[];
  missing: RosterRow[];
}

/** A row is correct if its name and face both match. Rows without a name are not scored. */
export function compareRows(
  suggested: RosterRow[],
  expected: RosterRow[],
): RowComparison {
  const missing = [...expected];
  const unexpected: RosterRow[] = [];
  for (const row of suggested.filter(({ name }) => name !== '')) {
    const index = missing.findIndex(
      ({ name, faceIndex }) => name === row.name && faceIndex === row.faceIndex,
    );
    if (index === -1) {
      unexpected.push(row);
    } else {
      missing.splice(index, 1);
    }
  }
  return {
    correctCount: expected.length - missing.length,
    unexpected,
    missing,
  };
}

/** Returns the F1 over all rows of `comparisons`, or 1 if there are no rows. */
export function computeF1(comparisons: RowComparison[]): number {
  let correctCount = 0;
  let errorCount = 0;
  for (const comparison of comparisons) {
    correctCount += comparison.correctCount;
    errorCount += comparison.unexpected.length + comparison.missing.length;
  }
  return errorCount === 0
    ? 1
    : (2 * correctCount) / (2 * correctCount + errorCount);
}
