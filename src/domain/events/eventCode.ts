const EVENT_CODE_LENGTH = 8;

/** 32 characters, without 0, O, 1 and I. */
const CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

export type EventCodeIssue = 'wrongLength' | 'ambiguousCharacter';

/** Maps each of the last `EVENT_CODE_LENGTH` of `randomBytes` to one character. */
export function createEventCode(randomBytes: Uint8Array): string {
  return Array.from(randomBytes.slice(-EVENT_CODE_LENGTH), byte =>
    CODE_ALPHABET.charAt(byte % CODE_ALPHABET.length),
  ).join('');
}

/** Ignores case, spaces, hyphens and full-width forms. */
export function normalizeEventCode(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\s\p{Pd}]/gu, '')
    .toUpperCase();
}

export function isWellFormedEventCode(code: string): boolean {
  return code.length === EVENT_CODE_LENGTH && /^[A-Z\d]+$/.test(code);
}

/** Says why the normalised `code` cannot have come from `createEventCode`. */
export function findEventCodeIssue(code: string): EventCodeIssue | undefined {
  if (!isWellFormedEventCode(code)) {
    return 'wrongLength';
  }
  return /[0O1I]/.test(code) ? 'ambiguousCharacter' : undefined;
}

/** Splits `code` into two groups for reading aloud. */
export function formatEventCode(code: string): string {
  const groupLength = EVENT_CODE_LENGTH / 2;
  return `${code.slice(0, groupLength)} ${code.slice(groupLength)}`;
}
