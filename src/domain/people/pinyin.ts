import { getNamePinyin } from '../search';
import type { PersonFields } from './personFields';

export type PersonNames = Pick<PersonFields, 'name' | 'altName'>;

/** The four tone marks, and tone numbers. The diaeresis of "ü" is not a tone. */
const TONES = /[\u0300\u0301\u0304\u030c]|[1-5]/g;

function removeTones(pinyin: string): string {
  return pinyin
    .toLowerCase()
    .normalize('NFD')
    .replace(TONES, '')
    .normalize('NFC')
    .trim();
}

/** Returns the pinyin of the name or, if it is not Chinese, of the alternate name. */
function derivePinyin({ name, altName }: PersonNames): string {
  return getNamePinyin(name) || getNamePinyin(altName);
}

/** Returns `pinyin` for `names`, derived again unless the user has edited it. */
export function updatePinyin(
  pinyin: string,
  previousNames: PersonNames,
  names: PersonNames,
): string {
  const hasNameChanged =
    names.name !== previousNames.name ||
    names.altName !== previousNames.altName;
  return hasNameChanged && pinyin === derivePinyin(previousNames)
    ? derivePinyin(names)
    : pinyin;
}

/** Returns the toneless, lower-case pinyin to store. A new person has no `previousNames`. */
export function resolvePinyin(
  fields: PersonNames & Pick<PersonFields, 'pinyin'>,
  previousNames?: PersonNames,
): string {
  const pinyin = removeTones(fields.pinyin);
  return previousNames
    ? updatePinyin(pinyin, previousNames, fields)
    : pinyin || derivePinyin(fields);
}
