import type { Person } from '../records';

/** Names that are likely the same person's have equal keys. */
export function getDuplicateKey(name: string): string {
  return name
    .normalize('NFKD')
    .replace(/[\p{M}\s]/gu, '')
    .toLowerCase();
}

/** Lists the saved people whose name is likely the same as `name`. */
export function findPeopleByName(
  people: ReadonlyMap<string, Person>,
  name: string,
): Person[] {
  const key = getDuplicateKey(name);
  return [...people.values()].filter(
    person => getDuplicateKey(person.name) === key,
  );
}
