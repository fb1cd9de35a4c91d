import type { SearchKey } from '../records';
import { isUnspacedWord, splitWords } from './words';

/** Returns the substrings that a matching key contains, one for each word of `query`. */
function parseTerms(query: string): string[] {
  return [...new Set(splitWords(query))].map(word =>
    isUnspacedWord(word) ? word : ` ${word}`,
  );
}

/**
 * A key matches if every word of `query` starts one of its tokens or, in a script
 * without spaces, occurs in one. A blank query matches every key, and one that
 * is only punctuation matches none.
 */
export function createQueryMatcher(query: string): (key: SearchKey) => boolean {
  const terms = parseTerms(query);
  if (terms.length === 0) {
    const isBlank = query.trim() === '';
    return () => isBlank;
  }
  return ({ names, details }) => {
    for (let index = 0; index < terms.length; index += 1) {
      const term = terms[index] as string;
      if (!names.includes(term) && !details.includes(term)) {
        return false;
      }
    }
    return true;
  };
}
