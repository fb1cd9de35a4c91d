import type * as OpenCC from 'opencc-js/t2cn';
import type * as PinyinPro from 'pinyin-pro';

const HAN_CHARACTER = /\p{Script=Han}/u;
const HAN_CHARACTERS = /\p{Script=Han}/gu;
/** Spaces inside a Chinese name do not start another name. */
const HAN_NAMES = /\p{Script=Han}(?:\s*\p{Script=Han})*/gu;
const MAX_SURNAME_LENGTH = 2;

let convertScript: ((text: string) => string) | undefined;

// Both dictionaries load on first use, so launch and Latin text load neither.
function loadScriptConverter(): (text: string) => string {
  if (!convertScript) {
    const { Converter }: typeof OpenCC = require('opencc-js/t2cn');
    convertScript = Converter({ from: 't', to: 'cn' });
  }
  return convertScript;
}

function loadPinyinLibrary(): typeof PinyinPro {
  return require('pinyin-pro');
}

export function hasHanCharacter(text: string): boolean {
  return HAN_CHARACTER.test(text);
}

/**
 * Converts one character at a time: phrase conversion depends on context, so a
 * query could convert differently from the name that contains it.
 */
export function convertToSimplified(text: string): string {
  return text.replace(HAN_CHARACTERS, character =>
    loadScriptConverter()(character),
  );
}

function readSyllables(hanName: string): string {
  const name = hanName.replace(/\s/g, '');
  return loadPinyinLibrary().pinyin(
    convertToSimplified(name.slice(0, MAX_SURNAME_LENGTH - 1)) + name.slice(1),
    { toneType: 'none', surname: 'head' },
  );
}

/** Replaces each Chinese name in `text` with its toneless syllables. */
export function replaceHanWithPinyin(text: string): string {
  return text.replace(HAN_NAMES, hanName => ` ${readSyllables(hanName)} `);
}
