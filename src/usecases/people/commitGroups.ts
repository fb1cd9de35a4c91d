import {
  regroupPerson,
  type PersonGroups,
} from '../../domain/people/regroupPerson';
import type { Person } from '../../domain/records';
import { assertBatchSize, getRequiredRecord } from '../storage/assertions';
import type { Transaction } from '../storage/runTransaction';

/** Gives each of `personIds` the result of `getGroups`, in one commit. */
export function commitGroups(
  { state, now, commit }: Transaction,
  personIds: readonly string[],
  getGroups: (person: Person) => PersonGroups,
): Promise<void> {
  assertBatchSize(personIds);
  const people = personIds.map(personId => {
    const person = getRequiredRecord(state.people, personId);
    return regroupPerson(person, getGroups(person), now);
  });
  return commit({ put: { people } });
}
