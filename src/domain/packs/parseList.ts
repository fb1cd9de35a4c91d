import { MAX_BATCH_SIZE } from '../limits';
import { countCodePoints } from '../text';
import { readRecords, type ListRecord } from './readRecords';

/** In Unicode code points. */
export const MAX_LIST_LENGTH = 100_000;

/** A private-use character, which pasted text does not contain. */
const BOUNDARY_MARK = '\uf8fe';
/** Spaces between Latin and Chinese text, in either order. */
const SCRIPT_BOUNDARY =
  /([a-z][.)]*)[ \u3000]+(?=[\u3400-\u9fff])|([\u3400-\u9fff])[ \u3000]+(?=[a-z])/i;

/**
 * The forms of each separator, which one list may mix. Separators that are
 * rarer inside ordinary text come first, and win a tie.
 */
const DELIMITERS = {
  tab: ['\t'],
  bar: ['|', '｜'],
  semicolon: [';', '；'],
  equals: [' = ', '＝'],
  dash: [' - ', ' – ', ' — ', '——'],
  comma: [',', '，', '、'],
  colon: [': ', '：'],
  // `markScriptBoundary` replaces the separating space with this character.
  space: [BOUNDARY_MARK],
} satisfies Record<string, string[]>;

/** The byte order mark, and the zero-width space of text copied from web pages. */
const ZERO_WIDTH_CHARACTERS = /[\ufeff\u200b]/g;

export type Separator = keyof typeof DELIMITERS;

/** The pasted text as one separator splits it. */
export interface ListTable {
  separator: Separator;
  records: ListRecord[];
}

export type ListError =
  | { type: 'empty' | 'tooLong' | 'noSeparator' }
  | { type: 'tooManyRows'; firstExcessLine: number };

export type ListParseResult =
  | { error: ListError; tables?: undefined }
  /** Every plausible reading, the most likely first. */
  | { error?: undefined; tables: [ListTable, ...ListTable[]] };

function countPairs({ records }: ListTable): number {
  return records.filter(({ cells }) => cells.filter(Boolean).length >= 2)
    .length;
}

/** Tabs come from a spreadsheet and not from prose, so their pairs count double. */
function scoreTable(table: ListTable): number {
  return countPairs(table) * (table.separator === 'tab' ? 2 : 1);
}

/** Vocabulary lists such as "follow up 追蹤" separate their cells only by script. */
function markScriptBoundary(line: string): string {
  return line && line.replace(SCRIPT_BOUNDARY, `$1$2${BOUNDARY_MARK}`);
}

function readTable(
  pastedLines: readonly string[],
  separator: Separator,
): ListTable {
  const lines =
    separator === 'space' ? pastedLines.map(markScriptBoundary) : pastedLines;
  const nonEmptyLines = lines.filter(Boolean);
  const [mostFrequent, ...others] = DELIMITERS[separator]
    .map(delimiter => ({
      delimiter,
      lineCount: nonEmptyLines.filter(line => line.includes(delimiter)).length,
    }))
    .filter(({ lineCount }) => lineCount > 0)
    .sort((first, second) => second.lineCount - first.lineCount)
    .map(({ delimiter }) => delimiter);
  return {
    separator,
    records: mostFrequent ? readRecords(lines, [mostFrequent, ...others]) : [],
  };
}

/** Drops the columns that are empty in every record, such as an indent. */
function dropEmptyColumns({ separator, records }: ListTable): ListTable {
  const usedColumns = new Set<number>();
  records.forEach(({ cells }) =>
    cells.forEach((cell, column) => cell && usedColumns.add(column)),
  );
  return {
    separator,
    records: records.map(record => ({
      ...record,
      cells: record.cells.filter((_, column) => usedColumns.has(column)),
    })),
  };
}

export function parseList(text: string): ListParseResult {
  // A code point is at most two code units; this refuses huge input without counting.
  if (
    text.length > 2 * MAX_LIST_LENGTH ||
    (text.length > MAX_LIST_LENGTH && countCodePoints(text) > MAX_LIST_LENGTH)
  ) {
    return { error: { type: 'tooLong' } };
  }
  if (text.trim() === '') {
    return { error: { type: 'empty' } };
  }
  const lines = text
    .replace(ZERO_WIDTH_CHARACTERS, '')
    .split(/\r\n|[\n\r\u2028\u2029]/);
  const [bestTable, ...otherTables] = (Object.keys(DELIMITERS) as Separator[])
    .map(separator => dropEmptyColumns(readTable(lines, separator)))
    .filter(table => countPairs(table) > 0)
    .sort((first, second) => scoreTable(second) - scoreTable(first));
  if (!bestTable) {
    return { error: { type: 'noSeparator' } };
  }
  const excessRecord = bestTable.records[MAX_BATCH_SIZE];
  if (excessRecord) {
    return {
      error: { type: 'tooManyRows', firstExcessLine: excessRecord.firstLine },
    };
  }
  return {
    tables: [
      bestTable,
      ...otherTables.filter(({ records }) => records.length <= MAX_BATCH_SIZE),
    ],
  };
}
