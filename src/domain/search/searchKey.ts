import type { Person, SearchKey } from '../records';
import { hasHanCharacter, listReadings } from './chinese';
import { isUnspacedWord, splitNameWords, splitWords } from './words';

/** Stored keys with another version are rebuilt at launch. */
export const SEARCH_KEY_VERSION = 1;

/** Keeps the size of a key linear in the length of the name. */
const MAX_JOINED_WORD_COUNT = 12;

export type SearchableFields = Pick<Person, 'name'> &
  Partial<Pick<Person, 'altName' | 'pinyin' | 'note' | 'tags'>>;

/** ["a", "b", "c"] gives "abc", "bc" and "c", so a query may omit the spaces. */
function joinSuffixes(words: readonly string[]): string[] {
  return words.map((_, index) =>
    words.slice(index, index + MAX_JOINED_WORD_COUNT).join(''),
  );
}

/** Keyboards type "ü" as "v", and passports print it as "u". */
function listPinyinTokens(pinyin: string): string[] {
  const spellings = new Set([
    pinyin.replace(/([ln])v/g, '$1u'),
    pinyin.replace(/ü/g, 'v'),
  ]);
  return [...spellings].flatMap(spelling => {
    const syllables = splitNameWords(spelling);
    const initials = syllables
      .filter(syllable => !isUnspacedWord(syllable))
      .map(syllable => syllable.charAt(0));
    return [...joinSuffixes(syllables), ...joinSuffixes(initials).slice(0, -1)];
  });
}

/** Every token follows a space, so one `includes` finds a token by its prefix. */
function joinTokens(tokens: Iterable<string>): string {
  return Array.from(tokens, token => ` ${token}`).join('');
}

/** Builds the `details` of a key, which change without the names when people are tagged. */
export function buildDetailTokens(
  note: string,
  tags: readonly string[],
): string {
  return joinTokens(new Set(splitWords([note, ...tags].join(' '))));
}

export function buildSearchKey({
  name,
  altName = '',
  pinyin = '',
  note = '',
  tags = [],
}: SearchableFields): SearchKey {
  const nameWords = splitNameWords(name);
  const altNameWords = splitNameWords(altName);
  const wholeNames = [nameWords.join(''), altNameWords.join('')];
  const nameReadings = listReadings(name);
  const readings = new Set([...nameReadings, ...listReadings(altName), pinyin]);
  const otherTokens = new Set([
    ...joinSuffixes(nameWords).slice(1),
    ...joinSuffixes(altNameWords).slice(1),
    ...[...readings].flatMap(listPinyinTokens),
  ]);
  const sortName =
    pinyin && hasHanCharacter(nameWords[0] ?? '')
      ? pinyin
      : (nameReadings[0] ?? name);
  return {
    version: SEARCH_KEY_VERSION,
    // `getWholeNames` reads the first two tokens.
    names: joinTokens([...wholeNames, ...otherTokens]),
    details: buildDetailTokens(note, tags),
    sortKey: splitWords(sortName).join(' '),
  };
}

/** Returns the folded name and alternate name, without spaces. Either can be empty. */
export function getWholeNames({ names }: SearchKey): {
  name: string;
  altName: string;
} {
  const nameEnd = names.indexOf(' ', 1);
  const altNameEnd = names.indexOf(' ', nameEnd + 1);
  return {
    name: names.slice(1, nameEnd),
    altName: names.slice(
      nameEnd + 1,
      altNameEnd === -1 ? undefined : altNameEnd,
    ),
  };
}
