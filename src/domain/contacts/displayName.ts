import { collapseWhitespace } from '../text';

export interface NameParts {
  givenName?: string | null;
  middleName?: string | null;
  familyName?: string | null;
}

/** Han (with the iteration mark and supplementary planes), kana and Hangul. */
const EAST_ASIAN_TEXT =
  /^[\u3005\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af\uf900-\ufaff\u{20000}-\u{323af}]+$/u;

/**
 * Joins the parts in the order that their script uses: "Ana Silva", but 王芳
 * with the family name first and no space. Returns '' if every part is blank.
 */
export function formatDisplayName(parts: NameParts): string {
  const [givenName, middleName, familyName] = [
    parts.givenName,
    parts.middleName,
    parts.familyName,
  ].map(part => collapseWhitespace(part ?? ''));
  const familyFirstName = [familyName, middleName, givenName].join('');
  return EAST_ASIAN_TEXT.test(familyFirstName)
    ? familyFirstName
    : [givenName, middleName, familyName].filter(Boolean).join(' ');
}
