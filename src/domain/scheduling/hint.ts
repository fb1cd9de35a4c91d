const LETTER_OR_DIGIT = /[\p{L}\p{N}]/gu;

/** Returns the first letter of `answer`, or undefined if that would be all of it. */
export function getHintLetter(answer: string): string | undefined {
  const letters = answer.normalize('NFC').match(LETTER_OR_DIGIT) ?? [];
  return letters.length > 1 ? letters[0] : undefined;
}
