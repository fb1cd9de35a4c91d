import type { Person } from '../records';
import { buildDetailTokens } from '../search';

export type PersonGroups = Partial<Pick<Person, 'tags' | 'eventId'>>;

/** Unlike `buildPerson`, it keeps the name tokens, which are slow to build in bulk. */
export function regroupPerson(
  person: Person,
  groups: PersonGroups,
  now: Date,
): Person {
  const details = groups.tags
    ? buildDetailTokens(person.note, groups.tags)
    : person.searchKey.details;
  return {
    ...person,
    ...groups,
    updatedAt: now.toISOString(),
    searchKey: { ...person.searchKey, details },
  };
}
