import type { Person } from '../records';
import type { RecordTable } from '../RecordTable';

/** A table of people and the same people in list order. */
export interface SortedPeople {
  table: RecordTable<Person>;
  list: readonly Person[];
}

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
  const segments: Person[][] = [];
  let start = 0;
  for (const person of additions) {
    const end = findInsertionIndex(list, person);
    segments.push(list.slice(start, end), [person]);
    start = end;
  }
  return [...segments, list.slice(start)].flat();
}

/** Sorts only the people who changed since `previous`, and merges them in. */
export function sortPeople(
  table: RecordTable<Person>,
  previous?: SortedPeople,
): SortedPeople {
  if (table === previous?.table) {
    return previous;
  }
  const changes = previous && table.listChangesSince(previous.table);
  if (!changes) {
    return { table, list: table.listRecords().sort(comparePeople) };
  }
  const additions = changes.flatMap(change => change.current ?? []);
  const removals = new Set(changes.flatMap(change => change.previous ?? []));
  const retained =
    removals.size > 0
      ? previous.list.filter(person => !removals.has(person))
      : previous.list;
  return { table, list: mergePeople(retained, additions.sort(comparePeople)) };
}
