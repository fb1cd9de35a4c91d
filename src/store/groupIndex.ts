import type { RecordChange, RecordTable } from '../domain/RecordTable';
import type { AppState } from './appStore';

/** Record IDs by group key. No group is empty. */
export type GroupIndex = ReadonlyMap<string, readonly string[]>;

type ListKeys<Row> = (record: Row) => readonly string[];

/** Copies only the groups that `changes` touch. */
function updateIndex<Row extends { id: string }>(
  index: GroupIndex,
  changes: readonly Partial<RecordChange<Row>>[],
  listKeys: ListKeys<Row>,
): GroupIndex {
  const changedIds = new Set(
    changes.flatMap(({ previous }) => previous?.id ?? []),
  );
  const changedGroups = new Map<string, string[]>();
  function getChangedGroup(key: string): string[] {
    let ids = changedGroups.get(key);
    if (!ids) {
      ids = index.get(key)?.filter(id => !changedIds.has(id)) ?? [];
      changedGroups.set(key, ids);
    }
    return ids;
  }

  changes.forEach(({ previous, current }) => {
    if (previous) {
      listKeys(previous).forEach(getChangedGroup);
    }
    if (current) {
      listKeys(current).forEach(key => getChangedGroup(key).push(current.id));
    }
  });

  const updatedIndex = new Map(index);
  changedGroups.forEach((ids, key) =>
    ids.length > 0 ? updatedIndex.set(key, ids) : updatedIndex.delete(key),
  );
  return updatedIndex;
}

/** Creates a selector that updates its previous index instead of visiting every record. */
export function createGroupIndexSelector<Row extends { id: string }>(
  selectTable: (state: AppState) => RecordTable<Row>,
  listKeys: ListKeys<Row>,
): (state: AppState) => GroupIndex {
  let indexedTable: RecordTable<Row> | undefined;
  let index: GroupIndex = new Map();
  return state => {
    const table = selectTable(state);
    if (table !== indexedTable) {
      const changes = indexedTable && table.listChangesSince(indexedTable);
      index = changes
        ? updateIndex(index, changes, listKeys)
        : updateIndex(
            new Map(),
            table.listRecords().map(current => ({ current })),
            listKeys,
          );
      indexedTable = table;
    }
    return index;
  };
}
