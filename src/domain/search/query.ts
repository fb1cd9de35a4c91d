import type { SearchKey } from '../records';
import { isUnspacedWord, splitWords } from './words';

/** Returns the substring that a key must contain to match `word`. */
function getTerm(word: string): string {
  return isUnspacedWord(word) ? word : ` ${word}`;
}

/**
 * Returns "names" if the names contain every term, "details" if the note or tags
 * supply the rest, and undefined otherwise. It runs once per person per keystroke,
 * so it loops by index: an iterator costs an allocation on Hermes.
 */
function locateTerms(
  terms: readonly string[],
  key: SearchKey,
): 'names' | 'details' | undefined {
  let field: 'names' | 'details' = 'names';
  for (let index = 0; index < terms.length; index += 1) {
    const term = terms[index] as string;
    if (!key.names.includes(term)) {
      if (!key.details.includes(term)) {
        return undefined;
      }
      field = 'details';
    }
  }
  return field;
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
  return key => locateTerms(terms, key) !== undefined;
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
    const key = item.searchKey;
    const field = locateTerms(terms, key);
    if (field === 'details') {
      detailMatches.push(item);
    } else if (field === 'names') {
      const isPrefix =
        key.sortKey.startsWith(firstWord) || key.names.startsWith(firstWord, 1);
      (isPrefix ? prefixMatches : nameMatches).push(item);
    }
  }
  return prefixMatches.concat(nameMatches, detailMatches);
}
