import type { Person } from '../records';
import { foldText, isUnspacedWord, splitNameWords } from '../search';

const MASK = '•••';
/** One Han character, or one word of another script. */
const TOKENS = /\p{Script=Han}|(?:(?!\p{Script=Han})[\p{L}\p{M}])+/gu;
/** Adjacent masks, and the prefix of a name such as O'Brien. */
const MASK_RUNS = /(?:\b[A-Za-z]['’])?•••(?:[ .'’-]?•••)*/g;
/** A four-character Chinese name has four syllables. */
const MAX_JOINED_WORD_COUNT = 4;
const MIN_SHORT_FORM_LENGTH = 3;

type PersonNames = Pick<Person, 'name' | 'altName' | 'pinyin'>;

/** Lists each word of `name` and each run of adjacent words, such as "xiaoming". */
function listNameParts(name = ''): string[] {
  const words = splitNameWords(name);
  return words.flatMap((_, start) =>
    words
      .slice(start, start + MAX_JOINED_WORD_COUNT)
      .map((__, offset) => words.slice(start, start + offset + 1).join('')),
  );
}

function isNameToken(token: string, nameParts: readonly string[]): boolean {
  const word = foldText(token);
  if (isUnspacedWord(word)) {
    return nameParts
      .filter(isUnspacedWord)
      .some(part => part.includes(word) || word.includes(part));
  }
  // A capitalised start or end of a name is a short form: Ben, Beth.
  if (token !== token.toLowerCase() && word.length >= MIN_SHORT_FORM_LENGTH) {
    return nameParts.some(part => part.startsWith(word) || part.endsWith(word));
  }
  // A middle initial must not mask the words "a" and "I".
  return word.length > 1 && nameParts.includes(word);
}

/**
 * Replaces the person's names and their parts in `text` with a fixed-length
 * mask, ignoring case, accents and Chinese script.
 */
export function maskNames(
  text: string,
  { name, altName, pinyin }: PersonNames,
): string {
  if (text === '') {
    return text;
  }
  const nameParts = [name, altName, pinyin].flatMap(listNameParts);
  return text
    .replace(TOKENS, token => (isNameToken(token, nameParts) ? MASK : token))
    .replace(MASK_RUNS, MASK);
}
