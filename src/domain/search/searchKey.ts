import type { Person, SearchKey } from '../records';

/** Stored keys with another version are rebuilt at launch. */
export const SEARCH_KEY_VERSION = 1;

type SearchableFields = Pick<
  Person,
  'name' | 'altName' | 'pinyin' | 'note' | 'tags'
>;

function foldText(text: string): string {
  return text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
}

export function buildSearchKey(person: SearchableFields): SearchKey {
  return {
    version: SEARCH_KEY_VERSION,
    names: foldText([person.name, person.altName, person.pinyin].join(' ')),
    details: foldText([person.note, ...person.tags].join(' ')),
    sortKey: foldText(person.name),
  };
}
