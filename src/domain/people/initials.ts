const HAN_CHARACTER = /[\u3400-\u9fff]/;

function getFirstCharacter(word: string): string {
  return Array.from(word)[0] ?? '';
}

/** Returns up to two initials, or the surname character of a Chinese name. */
export function getInitials(name: string): string {
  const [first = '', ...rest] = name.trim().split(/\s+/).map(getFirstCharacter);
  const last = rest.filter(letter => /\p{Lu}|\p{Ll}/u.test(letter)).pop() ?? '';
  return HAN_CHARACTER.test(first) ? first : (first + last).toUpperCase();
}
