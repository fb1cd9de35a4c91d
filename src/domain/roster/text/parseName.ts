import type { ParsedName } from '../types';
import { CREDENTIALS, GENERATION_SUFFIX } from './vocabulary';
import { countNameWords, hasLabelWord } from './words';

/** Most lines are plain words, which need none of the steps below. */
const PLAIN_WORDS = /^[A-Za-z]{2,}( [A-Za-z]{2,})*$/;

const LIST_MARKER =
  /^(?:[([（#]?\d+(?:[.)\]）、:]\s*|\s+|(?=[\u3400-\u9fff]))|[a-z][.)] |[-–—•·*▪◦●○☐☑✓✔]\s*)/;
const NAME_LABEL = /^(?:(?:full )?name|姓 ?名) ?[:：] ?/i;
const BRACKETED_TEXT = /\s*[([（【][^)\]）】]*(?:[)\]）】]|$)/g;
const PRONOUNS = /[\s,]+(?:she|he|they|ze|xe) ?\/ ?[a-z/]+/i;
const DETAIL_SEPARATOR =
  / [-–—/] |\s*[|｜•:：—]\s*| · ?|· |(?<=[\u3400-\u9fff])-| (?=\S*[@\d])/;
/** A misread icon. The sign of a handle or a hashtag stays, since it marks no name. */
const LEADING_SYMBOLS = /^(?:[^\p{L}\d@#]|[@#] )+/u;
const TRAILING_SYMBOLS = /(?:[^\p{L}\p{M}\d.?!-]|\ufe0f|\.{2,})+$/u;
const SPACE_BETWEEN_HAN = /([\u3400-\u9fff]) (?=[\u3400-\u9fff])/g;
/** "王芳 产品经理". Two characters on each side are one name: "欧阳 志明". */
const HAN_NAME_WITH_DETAIL =
  /^(?!.. ..$)([\u3400-\u9fff]{2,3}) ([\u3400-\u9fff]{2,}.*)$/;
/** Text recognition merges a role badge with the full name before it. */
const NAME_WITH_BADGE =
  /^(\S+ .+) (?:(?:co-)?host|admin|owner|guest|moderator|organi[sz]er|you)$/i;

/** Removes the spaces that padding or text recognition puts between Chinese characters. */
export function joinHanCharacters(text: string): string {
  return text.replace(SPACE_BETWEEN_HAN, '$1');
}

function splitDetail(text: string): [name: string, detail: string] {
  const separator = DETAIL_SEPARATOR.exec(text);
  if (separator) {
    return [
      text.slice(0, separator.index),
      text.slice(separator.index + separator[0].length),
    ];
  }
  const [, name = text, detail = ''] = HAN_NAME_WITH_DETAIL.exec(text) ?? [];
  return [name, detail];
}

function isCredential(text: string): boolean {
  return CREDENTIALS.has(text.replace(/\./g, '').toLowerCase());
}

/** Tests whether the text before the first comma is a single family name. */
export function startsWithFamilyName(text: string): boolean {
  const [head = ''] = text.split(',');
  return countNameWords(head) === 1;
}

/** Reads "Ng, Ana", "Ana Ng, PhD", "Al Ng, Jr." and "Ana Ng, Designer". */
function resolveCommas(
  text: string,
  isFamilyNameFirst: boolean,
): [name: string, detail: string] {
  const [head = '', ...tail] = text.split(/ ?[,，] ?/);
  const suffixes = tail.filter(part => GENERATION_SUFFIX.test(part));
  const details = tail.filter(part => !suffixes.includes(part));
  const [givenName = ''] = details;
  const isInverted =
    (isFamilyNameFirst || startsWithFamilyName(head)) &&
    givenName !== '' &&
    !isCredential(givenName) &&
    !hasLabelWord(givenName);
  return isInverted
    ? [[givenName, head, ...suffixes].join(' '), details.slice(1).join(', ')]
    : [[head, ...suffixes].join(' '), details.join(', ')];
}

/**
 * Separates the name in `lineText` from its list marker, annotations and detail.
 * `isFamilyNameFirst` decides the ambiguous form "García López, María".
 */
export function parseName(
  lineText: string,
  isFamilyNameFirst = false,
): ParsedName {
  const text = NAME_WITH_BADGE.exec(lineText)?.[1] ?? lineText;
  if (PLAIN_WORDS.test(text)) {
    return { name: text, detail: '', hasListMarker: false };
  }
  const unmarked = text.replace(LIST_MARKER, '');
  const [head, detail] = splitDetail(
    unmarked
      .replace(NAME_LABEL, '')
      .replace(BRACKETED_TEXT, '')
      .replace(PRONOUNS, ''),
  );
  const trimmed = head
    .replace(LEADING_SYMBOLS, '')
    .replace(TRAILING_SYMBOLS, '');
  const [name, commaDetail] = /[,，]/.test(trimmed)
    ? resolveCommas(trimmed, isFamilyNameFirst)
    : [trimmed, ''];
  return {
    name: joinHanCharacters(name).trim(),
    detail: commaDetail || detail,
    hasListMarker: unmarked !== text,
  };
}
