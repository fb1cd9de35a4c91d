import { CONTROL_WORDS, LABEL_WORDS, NAME_PARTICLES } from './vocabulary';

const HAN_CHARACTER = /[\u3400-\u9fff]/;

export function hasHanCharacter(text: string): boolean {
  return HAN_CHARACTER.test(text);
}

export function splitWords(text: string): string[] {
  return text.split(' ').filter(word => word !== '');
}

/** Tests a lower-case `word`, singular or plural. */
export function isLabelWord(word: string): boolean {
  return (
    LABEL_WORDS.has(word) ||
    (word.length > 4 &&
      word.endsWith('s') &&
      LABEL_WORDS.has(word.slice(0, -1)))
  );
}

export function hasLabelWord(text: string): boolean {
  return splitWords(text.toLowerCase()).some(isLabelWord);
}

/** Tests for one word in a script that separates given and family names. */
export function isSingleWord(name: string): boolean {
  return !name.includes(' ') && !hasHanCharacter(name);
}

/** Tests for a button or a presence indicator: "View profile", "online". */
export function isControlLabel(text: string): boolean {
  return splitWords(text.toLowerCase()).every(word => CONTROL_WORDS.has(word));
}

/** Counts the words of `name` without its particles: 1 for "van der Berg". */
export function countNameWords(name: string): number {
  const words = splitWords(name.toLowerCase());
  // The last word is never a particle: "Le" is also a family name.
  return words.filter(
    (word, index) => index === words.length - 1 || !NAME_PARTICLES.has(word),
  ).length;
}
