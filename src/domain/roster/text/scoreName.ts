import { MAX_NAME_LENGTH } from '../../limits';
import { COMMON_GIVEN_NAMES } from './givenNames';
import {
  CHINESE_COMPOUND_SURNAME,
  CHINESE_LABEL,
  CHINESE_SURNAMES,
  COMMON_NOUN_ENDING,
  NAME_PARTICLES,
} from './vocabulary';
import { hasHanCharacter, isLabelWord, splitWords } from './words';

const NAME_CHARACTERS = /^[\p{L}][\p{L}\p{M} .'’"“”·-]+$/u;
/** A name with a misread letter or a user name: "Ana Wh1tlock", "ana_92". */
const NAME_WITH_DIGITS = /^\p{L}{2}[\p{L}\d ._]*$/u;
const AVATAR_INITIALS = /^[A-Z] ?[A-Z]$/;
const HAN_RUNS = /[\u3400-\u9fff]+/g;

/** Indexed by the number of words, without particles. */
const WORD_COUNT_SCORES = [0, 0.65, 1, 0.9, 0.6, 0.25];
/** Indexed by the number of characters. */
const HAN_LENGTH_SCORES = [0, 0.1, 0.95, 1, 0.55, 0.2, 0.15];

const FACTORS = {
  upperCase: 0.9,
  lowerCase: 0.6,
  sentenceCase: 0.35,
  oneLabelWord: 0.25,
  onlyLabelWords: 0.08,
  commonNounEnding: 0.6,
  unknownSurname: 0.6,
  digits: 0.3,
};

function startsInLowerCase(word: string): boolean {
  const initial = word.charAt(0);
  // "d'Arcy" and "al-Sayed" have their capital later in the word.
  return initial !== initial.toUpperCase() && word === word.toLowerCase();
}

function getCaseFactor(name: string, words: string[]): number {
  const lowerCaseCount = words.filter(startsInLowerCase).length;
  if (lowerCaseCount === 0) {
    return name === name.toUpperCase() ? FACTORS.upperCase : 1;
  }
  return lowerCaseCount === words.length
    ? FACTORS.lowerCase
    : FACTORS.sentenceCase;
}

function getVocabularyFactor(name: string): number {
  const lowerCaseName = name.toLowerCase();
  const words = splitWords(lowerCaseName);
  const labelCount = words.filter(isLabelWord).length;
  if (labelCount > 0) {
    return labelCount === words.length
      ? FACTORS.onlyLabelWords
      : FACTORS.oneLabelWord;
  }
  return COMMON_NOUN_ENDING.test(lowerCaseName) ? FACTORS.commonNounEnding : 1;
}

function scoreAlphabeticName(name: string): number {
  // A capitalised particle is a name in its own right: "Le", "Al", "Di".
  const words = splitWords(name).filter(word => !NAME_PARTICLES.has(word));
  return (
    (WORD_COUNT_SCORES[words.length] ?? 0) *
    getCaseFactor(name, words) *
    getVocabularyFactor(name)
  );
}

function scoreHanName(fullName: string): number {
  // A two-character surname counts as one known character.
  const hasCompoundSurname = CHINESE_COMPOUND_SURNAME.test(fullName);
  const length = fullName.length - (hasCompoundSurname ? 1 : 0);
  const hasSurname =
    hasCompoundSurname || CHINESE_SURNAMES.has(fullName.charAt(0));
  return (
    (HAN_LENGTH_SCORES[length] ?? 0) *
    (hasSurname ? 1 : FACTORS.unknownSurname) *
    (CHINESE_LABEL.test(fullName) ? FACTORS.oneLabelWord : 1)
  );
}

/** Rates how much `name`, as `parseName` returns it, resembles a name: 0 to 1. */
export function scoreName(name: string): number {
  if (name.length > MAX_NAME_LENGTH || AVATAR_INITIALS.test(name)) {
    return 0;
  }
  if (!NAME_CHARACTERS.test(name)) {
    return NAME_WITH_DIGITS.test(name)
      ? FACTORS.digits * scoreAlphabeticName(name)
      : 0;
  }
  if (!hasHanCharacter(name)) {
    return scoreAlphabeticName(name);
  }
  const hanPart = (name.match(HAN_RUNS) ?? []).join('');
  const alphabeticPart = name.replace(HAN_RUNS, ' ');
  return scoreHanName(hanPart) * getVocabularyFactor(alphabeticPart);
}

/** Tests for a common given name, or for a Chinese surname with a two-character given name. */
export function isCommonName(name: string): boolean {
  if (hasHanCharacter(name)) {
    return name.length === 3 && scoreHanName(name) === 1;
  }
  const [firstWord = ''] = name.toLowerCase().split(' ', 1);
  return COMMON_GIVEN_NAMES.has(firstWord);
}
