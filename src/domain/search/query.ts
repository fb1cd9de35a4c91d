import type { SearchKey } from '../records';
import { isUnspacedWord, splitWords } from './words';

/** Returns the substring that a key must contain to match `word`. */
function getTerm(word: string): string {
  return isUnspacedWord(word) ? word : ` ${word}`;
}

/** Checks `terms` by index, since an iterator costs an allocation per key on Hermes. */
function containsTerms(
  terms: readonly string[],
  names: string,
  details: string,
): boolean {
  for (let index = 0; index < terms.length; index += 1) {
    const term = terms[index] as string;
    if (!names.includes(term) && !details.includes(term)) {
      return false;
    }
  }
  return true;
}

/**
 * A key matches if every word of `query` starts one of its tokens or, in a script
 * without spaces, occurs in one. A blank query matches every key, and one that
 * is only punctuation matches none.
 */
export function createQueryMatcher(query: string): (key: SearchKey) => boolean {
  const terms = splitWords(query).map(getTerm);
  if (terms.length === 0) {
    const isBlank = query.trim() === '';
    return () => isBlank;
  }
  return key => containsTerms(terms, key.names, key.details);
}

/**
 * Lists the `items` that `createQueryMatcher(query)` matches: names that start
 * with the query, then other name matches, then matches in a note or tag. Each
 * rank keeps the order of `items`.
 */
export function rankMatches<Item extends { searchKey: SearchKey }>(
  items: readonly Item[],
  query: string,
): readonly Item[] {
  const words = splitWords(query);
  const [firstWord] = words;
  if (firstWord === undefined) {
    return query.trim() === '' ? items : [];
  }
  const terms = words.map(getTerm);
  const prefixMatches: Item[] = [];
  const nameMatches: Item[] = [];
  const detailMatches: Item[] = [];
  for (let index = 0; index < items.length; index += 1) {
    const item = items[index] as Item;
    const { names, details, sortKey } = item.searchKey;
    if (!containsTerms(terms, names, details)) {
      continue;
    }
    if (!containsTerms(terms, names, '')) {
      detailMatches.push(item);
    } else if (
      sortKey.startsWith(firstWord) ||
      names.startsWith(firstWord, 1)
    ) {
      prefixMatches.push(item);
    } else {
      nameMatches.push(item);
    }
  }
  return prefixMatches.concat(nameMatches, detailMatches);
}
