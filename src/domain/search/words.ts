import { convertToSimplified } from './chinese';

/** Variants that neither Unicode normalisation nor script conversion unifies. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  ð: 'd',
  ø: 'o',
  þ: 'th',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  œ: 'oe',
  ς: 'σ',
  著: '着',
};
const REPLACED_LETTERS = new RegExp(
  `[${Object.keys(LETTER_REPLACEMENTS).join('')}]`,
  'g',
);
/** Accents, Hebrew and Arabic vowel points, and invisible formatting characters. */
const IGNORED_CHARACTERS =
  /[\u0300-\u036f]|[\u05b0-\u05bc]|[\u064b-\u0652]|[\ufe00-\ufe0f]|[\u00ad\u200b-\u200f]/g;
const NON_ASCII_CHARACTER = /[^ -~]/;
const APOSTROPHES = /['`‘’ʻʼ]/g;

/** Thai and Lao, Myanmar, Hangul, Khmer, symbols, kana, Han and emoji. */
const UNSPACED_WORDS =
  /[\u0e00-\u0eff\u1000-\u109f\u1100-\u11ff\u1780-\u17ff\u2600-\u27bf\u3005-\u3007\u3040-\u30ff\u3400-\u9fff\uf900-\ufaff\u{1f000}-\u{3ffff}]+/gu;
const NUMBERS = /\d+/g;
const WORDS = /[\p{L}\p{M}\p{N}\p{So}]+/gu;

/** Removes differences of case, accent, width and Chinese script. */
export function foldText(text: string): string {
  if (!NON_ASCII_CHARACTER.test(text)) {
    return text.toLowerCase();
  }
  return convertToSimplified(
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(IGNORED_CHARACTERS, '')
      .replace(REPLACED_LETTERS, letter => LETTER_REPLACEMENTS[letter] ?? ''),
  );
}

/** True if `word` is in a script that has no spaces between words. */
export function isUnspacedWord(word: string): boolean {
  return word.search(UNSPACED_WORDS) === 0;
}

/** Splits folded `text` at punctuation and changes of script. "O'Brien" is one word. */
export function splitWords(text: string): string[] {
  const spacedText = foldText(text)
    .replace(APOSTROPHES, '')
    .replace(UNSPACED_WORDS, ' $& ')
    .replace(NUMBERS, ' $& ');
  return spacedText.match(WORDS) ?? [];
}

/** Like `splitWords`, but "O'Brien" and "Xi'an" are two words each. */
export function splitNameWords(name: string): string[] {
  return splitWords(name.replace(APOSTROPHES, ' '));
}
