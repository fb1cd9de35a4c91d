import Papa from 'papaparse';
import { MAX_BATCH_SIZE } from '../limits';

/** One non-blank record of a delimited text. Line numbers start at 1. */
export interface ListRecord {
  firstLine: number;
  lastLine: number;
  /** Trimmed, and without trailing empty cells. */
  cells: string[];
  hasStrayQuote: boolean;
}

/** Bounds how far an unclosed quote is followed. */
const MAX_RECORD_LINE_COUNT = 50;
/** Bounds the parse time: Papa Parse rescans its input for each stray quote. */
const MAX_RECORD_QUOTE_COUNT = 200;

/** Stops counting one past `MAX_RECORD_QUOTE_COUNT`. */
function countQuotes(line: string): number {
  return line.split('"', MAX_RECORD_QUOTE_COUNT + 2).length - 1;
}

/** Joins the lines that a multi-line record at `lineIndex` can span. */
function joinRecordLines(lines: readonly string[], lineIndex: number): string {
  const recordLines: string[] = [];
  let quoteCount = 0;
  for (const line of lines.slice(
    lineIndex,
    lineIndex + MAX_RECORD_LINE_COUNT,
  )) {
    quoteCount += countQuotes(line);
    if (quoteCount > MAX_RECORD_QUOTE_COUNT) {
      break;
    }
    recordLines.push(line);
  }
  return recordLines.join('\n');
}

function cleanCells(cells: readonly string[] = []): string[] {
  const cleanedCells = cells.map(cell => cell.trim());
  while (cleanedCells.at(-1) === '') {
    cleanedCells.pop();
  }
  return cleanedCells;
}

/**
 * Rewrites typed quoting as CSV quoting: it removes spaces before an opening
 * quote, and straightens the curly quotes that phone keyboards insert.
 */
function normalizeQuotes(text: string, delimiter: string): string {
  const separator = delimiter.replace('|', '\\|');
  const curlyQuotedCell = new RegExp(
    `(^|${separator}) *“([^“”"\\n]*)” *(?=${separator}|$)`,
    'gm',
  );
  return text
    .replace(curlyQuotedCell, (match, prefix: string, content: string) =>
      content.includes(delimiter) ? `${prefix}"${content}"` : match,
    )
    .replace(new RegExp(`(^|${separator}) +"(?!")`, 'gm'), '$1"');
}

function parseFirstRecord(
  text: string,
  delimiter: string,
): Papa.ParseResult<string[]> {
  // Spaces after a closing quote are accepted only before a line break.
  return Papa.parse<string[]>(`${normalizeQuotes(text, delimiter)}\n`, {
    delimiter,
    newline: '\n',
    preview: 1,
  });
}

/** Returns undefined unless the quotes of the record at `lineIndex` are well formed. */
function parseQuotedRecord(
  lines: readonly string[],
  lineIndex: number,
  delimiter: string,
): string[] | undefined {
  const lineResult = parseFirstRecord(lines[lineIndex] ?? '', delimiter);
  const isUnclosed = lineResult.errors[0]?.code === 'MissingQuotes';
  const { data, errors } = isUnclosed
    ? parseFirstRecord(joinRecordLines(lines, lineIndex), delimiter)
    : lineResult;
  const [cells = []] = data;
  // Two stray quotes on different lines look like one multi-line cell.
  const hasMergedRecords = cells.some(
    cell => cell.includes('\n') && (cells.length === 1 || cell.includes('\t')),
  );
  return errors.length > 0 || hasMergedRecords ? undefined : cells;
}

function readRecord(
  lines: readonly string[],
  lineIndex: number,
  delimiter: string,
): ListRecord {
  const line = lines[lineIndex] ?? '';
  const hasExcessQuotes = countQuotes(line) > MAX_RECORD_QUOTE_COUNT;
  const quotedCells =
    !hasExcessQuotes && /["“]/.test(line)
      ? parseQuotedRecord(lines, lineIndex, delimiter)
      : undefined;
  // Without valid quoting the line is read literally, so it absorbs no other line.
  const cells = quotedCells ?? line.split(delimiter);
  return {
    firstLine: lineIndex + 1,
    lastLine: lineIndex + cells.join('').split('\n').length,
    cells: cleanCells(cells),
    hasStrayQuote:
      hasExcessQuotes ||
      (!quotedCells && cells.some(cell => countQuotes(cell) % 2 === 1)),
  };
}

/**
 * Splits each record at the first of `delimiters` that gives it two cells.
 * It stops one record past `MAX_BATCH_SIZE`.
 */
export function readRecords(
  lines: readonly string[],
  delimiters: readonly [string, ...string[]],
): ListRecord[] {
  const records: ListRecord[] = [];
  let lineIndex = 0;
  while (lineIndex < lines.length && records.length <= MAX_BATCH_SIZE) {
    if (lines[lineIndex] === '') {
      lineIndex += 1;
      continue;
    }
    let record = readRecord(lines, lineIndex, delimiters[0]);
    for (const delimiter of delimiters.slice(1)) {
      if (record.cells.length === 1) {
        const candidate = readRecord(lines, lineIndex, delimiter);
        record = candidate.cells.length > 1 ? candidate : record;
      }
    }
    if (record.cells.length > 0) {
      records.push(record);
    }
    lineIndex = record.lastLine;
  }
  return records;
}
