import { collapseWhitespace, parseTextIssue } from '../text';
import { countColumns, findHeader, type ListColumns } from './listColumns';
import { getPackItemSchema, type PackItemFields } from './packFields';
import type { ListTable } from './parseList';
import type { ListRecord } from './readRecords';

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

/** Returns one row for every record of `table`, each with its first problem. */
export function reviewList(
  table: ListTable,
  columns: ListColumns,
  savedItems: readonly PackItemFields[],
): ListRow[] {
  const columnCount = countColumns(table);
  const headerRecord = findHeader(table);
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
