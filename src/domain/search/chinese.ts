import type * as OpenCC from 'opencc-js/t2cn';
import type * as PinyinPro from 'pinyin-pro';

const HAN_CHARACTER = /\p{Script=Han}/u;
const HAN_CHARACTERS = /\p{Script=Han}/gu;
/** Spaces inside a Chinese name do not start another name. */
const HAN_NAMES = /\p{Script=Han}(?:\s*\p{Script=Han})*/gu;
const OPENING_BRACKET = /[(（[【]/;
/** Excludes characters that conversion gives another reading: 乾 qian becomes 干 gan. */
const CONVERTIBLE_TEXT = /[^乾瞭]+/g;

/** Which characters take their surname reading: the first, all, or none. */
type SurnameMode = 'head' | 'all' | 'off';

let convertScript: ((text: string) => string) | undefined;

// Both dictionaries load on first use, so launch and Latin text load neither.
function loadScriptConverter(): (text: string) => string {
  if (!convertScript) {
    const { Converter }: typeof OpenCC = require('opencc-js/t2cn');
    // "hk" covers Hong Kong variants such as 衞 as well as standard characters.
    convertScript = Converter({ from: 'hk', to: 'cn' });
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

/** pinyin-pro knows surname readings for Simplified characters only. */
function simplifyForReading(text: string): string {
  return text.replace(CONVERTIBLE_TEXT, convertToSimplified);
}

function replaceHanWithPinyin(text: string, surname: SurnameMode): string {
  return text.replace(HAN_NAMES, hanName => {
    const syllables = loadPinyinLibrary().pinyin(hanName.replace(/\s/g, ''), {
      toneType: 'none',
      surname,
    });
    return ` ${syllables} `;
  });
}

/** Lists `name` with toneless syllables for its Han characters, likeliest reading first. */
export function listReadings(name: string): string[] {
  if (!hasHanCharacter(name)) {
    return [];
  }
  const simplifiedName = simplifyForReading(name);
  return [
    replaceHanWithPinyin(simplifiedName, 'head'),
    replaceHanWithPinyin(simplifiedName, 'all'),
    replaceHanWithPinyin(name, 'off'),
  ];
}

/**
 * Returns the pinyin of the Chinese part of `name`, or "" if there is none. A
 * bracketed remark after that part, as in 吳佩珊(行銷), is left out.
 */
export function getNamePinyin(name: string): string {
  const namePart = name.split(OPENING_BRACKET).find(hasHanCharacter) ?? '';
  const hanText = namePart.match(HAN_NAMES)?.join(',') ?? '';
  const reading = replaceHanWithPinyin(simplifyForReading(hanText), 'head');
  return (reading.match(/[a-zü]+/g) ?? []).join(' ');
}

/** Converts one name, which loads and indexes both dictionaries. */
export function preloadDictionaries(): void {
  getNamePinyin('王芳');
}
