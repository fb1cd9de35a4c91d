import { collapseWhitespace, parseTextIssue } from '../text';
import { getPackItemSchema, type PackItemFields } from './packFields';
import type { ListTable } from './parseList';
import type { ListRecord } from './readRecords';

/** The zero-based column of each field. */
export type ListColumns = Record<keyof PackItemFields, number>;

export const DEFAULT_COLUMNS: ListColumns = { prompt: 0, answer: 1 };

/** A row with an error cannot be saved. */
export type RowError = `${keyof PackItemFields}${'Missing' | 'TooLong'}`;

/** A row with a warning is saved only if the user selects it. */
export type RowWarning =
  'header' | 'strayQuote' | 'extraCells' | 'inPack' | 'repeated';

export interface ListRow extends PackItemFields {
  firstLine: number;
  lastLine: number;
  /** The non-empty cells outside the chosen columns. */
  unusedCells: string[];
  error?: RowError;
  warning?: RowWarning;
}

/** Title rows can precede a header. */
const MAX_HEADER_INDEX = 3;

const HEADER_WORDS = new Set(
  [
    'prompt question front term word answer back definition meaning translation',
    'country capital english chinese name',
    '提示 问题 問題 题目 題目 正面 单词 單詞 單字 答案 背面 释义 釋義 意思 翻译 翻譯',
    '国家 國家 首都 英文 中文 名称 名稱',
  ].flatMap(words => words.split(' ')),
);

function isHeader({ cells }: ListRecord): boolean {
  return cells.filter(cell => HEADER_WORDS.has(cell.toLowerCase())).length >= 2;
}

function getItemKey({ prompt, answer }: PackItemFields): string {
  return [prompt, answer]
    .map(collapseWhitespace)
    .join('\t')
    .normalize('NFKC')
    .toLowerCase();
}

function findError(fields: PackItemFields): RowError | undefined {
  const [issue] =
    getPackItemSchema(false).safeParse(fields).error?.issues ?? [];
  if (!issue) {
    return undefined;
  }
  const field = issue.path[0] as keyof PackItemFields;
  const isMissing = parseTextIssue(issue.message).type === 'required';
  return `${field}${isMissing ? 'Missing' : 'TooLong'}`;
}

/**
 * Returns the number of columns that the list is meant to have. A tab always
 * starts a column; any other separator may be part of the text, so the median
 * counts.
 */
export function countColumns({ separator, records }: ListTable): number {
  const cellCounts = records
    .map(({ cells }) => cells.length)
    .filter(count => count >= 2)
    .sort((first, second) => first - second);
  const lastIndex = cellCounts.length - 1;
  const index = separator === 'tab' ? lastIndex : Math.floor(lastIndex / 2);
  return cellCounts[index] ?? 2;
}

/** Returns one row for every record of `table`, each with its first problem. */
export function reviewList(
  table: ListTable,
  columns: ListColumns,
  savedItems: readonly PackItemFields[],
): ListRow[] {
  const columnCount = countColumns(table);
  const headerRecord = table.records
    .slice(0, MAX_HEADER_INDEX + 1)
    .find(isHeader);
  const savedKeys = new Set(savedItems.map(getItemKey));
  const earlierKeys = new Set<string>();

  function findWarning(
    record: ListRecord,
    key: string,
  ): RowWarning | undefined {
    if (record === headerRecord) {
      return 'header';
    }
    if (record.hasStrayQuote) {
      return 'strayQuote';
    }
    if (record.cells.length > columnCount) {
      return 'extraCells';
    }
    if (savedKeys.has(key)) {
      return 'inPack';
    }
    return earlierKeys.has(key) ? 'repeated' : undefined;
  }

  return table.records.map(record => {
    const { firstLine, lastLine, cells } = record;
    const fields = {
      prompt: cells[columns.prompt] ?? '',
      answer: cells[columns.answer] ?? '',
    };
    const key = getItemKey(fields);
    const error = findError(fields);
    const warning = error ? undefined : findWarning(record, key);
    if (!warning) {
      earlierKeys.add(key);
    }
    const unusedCells = cells.filter(
      (cell, column) =>
        cell !== '' && column !== columns.prompt && column !== columns.answer,
    );
    return { ...fields, firstLine, lastLine, unusedCells, error, warning };
  });
}
