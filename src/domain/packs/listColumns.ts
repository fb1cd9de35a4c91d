import type { PackItemFields } from './packFields';
import type { ListTable } from './parseList';
import type { ListRecord } from './readRecords';

/** The zero-based column of each field. */
export type ListColumns = Record<keyof PackItemFields, number>;

/** Title rows can precede a header. */
const HEADER_SEARCH_ROW_COUNT = 4;

const PROMPT_HEADINGS =
  /^(prompt|question|front|term|word|country|提示|问题|問題|题目|題目|正面|单词|單詞|單字|国家|國家)$/i;
const ANSWER_HEADINGS =
  /^(answer|back|definition|meaning|translation|capital|答案|背面|释义|釋義|意思|翻译|翻譯|首都)$/i;
const OTHER_HEADINGS = /^(english|chinese|name|英文|中文|名称|名稱)$/i;

function isHeading(cell: string): boolean {
  return [PROMPT_HEADINGS, ANSWER_HEADINGS, OTHER_HEADINGS].some(pattern =>
    pattern.test(cell),
  );
}

export function findHeader({ records }: ListTable): ListRecord | undefined {
  return records
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .find(({ cells }) => cells.filter(isHeading).length >= 2);
}

/** Returns the columns that the header names, or else the first two. */
export function suggestColumns(table: ListTable): ListColumns {
  const headings = findHeader(table)?.cells ?? [];
  const prompt = headings.findIndex(cell => PROMPT_HEADINGS.test(cell));
  const answer = headings.findIndex(cell => ANSWER_HEADINGS.test(cell));
  return prompt >= 0 && answer >= 0
    ? { prompt, answer }
    : { prompt: 0, answer: 1 };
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
