import type { Person } from '../records';

/** A table of people and the same people in list order. */
export interface SortedPeople {
  table: ReadonlyMap<string, Person>;
  list: readonly Person[];
}

export const NO_SORTED_PEOPLE: SortedPeople = { table: new Map(), list: [] };

/** Orders by name, reading Chinese names as pinyin. The ID orders namesakes. */
export function comparePeople(first: Person, second: Person): number {
  const firstKey = first.searchKey.sortKey;
  const secondKey = second.searchKey.sortKey;
  if (firstKey !== secondKey) {
    return firstKey < secondKey ? -1 : 1;
  }
  return first.id < second.id ? -1 : 1;
}

function findInsertionIndex(list: readonly Person[], person: Person): number {
  let low = 0;
  let high = list.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (comparePeople(list[middle] as Person, person) < 0) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

function mergePeople(
  list: readonly Person[],
  additions: readonly Person[],
): readonly Person[] {
  if (list.length === 0) {
    return additions;
  }
  const segments: Person[][] = [];
  let start = 0;
  for (const person of additions) {
    const end = findInsertionIndex(list, person);
    segments.push(list.slice(start, end), [person]);
    start = end;
  }
  return [...segments, list.slice(start)].flat();
}

/** Sorts only the records of `table` that `previous` lacks, and merges them in. */
export function sortPeople(
  table: ReadonlyMap<string, Person>,
  previous: SortedPeople = NO_SORTED_PEOPLE,
): SortedPeople {
  if (table === previous.table) {
    return previous;
  }
  const additions: Person[] = [];
  const replaced = new Set<Person>();
  table.forEach((person, id) => {
    const previousPerson = previous.table.get(id);
    if (previousPerson !== person) {
      additions.push(person);
      if (previousPerson) {
        replaced.add(previousPerson);
      }
    }
  });
  // Each filter is a pass over everyone, so it runs only if it removes someone.
  let retained = previous.list;
  if (replaced.size > 0) {
    retained = retained.filter(person => !replaced.has(person));
  }
  if (retained.length + additions.length > table.size) {
    retained = retained.filter(person => table.has(person.id));
  }
  return { table, list: mergePeople(retained, additions.sort(comparePeople)) };
}
