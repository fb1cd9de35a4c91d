import type { KeyValueStore } from '../services/storage';
import { splitIntoBatches } from './batches';
import { getRecordKey, QUARANTINE_NAMESPACE, TOMBSTONE } from './keys';
import {
  createMutableTables,
  parseRecord,
  TABLE_NAMES,
  TABLES,
  type MutableTables,
  type TableName,
} from './tables';

export interface Snapshot {
  tables: MutableTables;
  /** The raw values of unreadable rows, by key. */
  corruptRows: Map<string, string>;
  /** The keys of corrupt rows and of their quarantined copies. */
  quarantinedKeys: string[];
  /** Keys that interrupted deletions left, in the order to remove them. */
  obsoleteKeys: string[];
}

/** Keys by the part before their first colon. */
type KeyGroups = Partial<Record<string, string[]>>;

const LAUNCH_TABLES = TABLE_NAMES.filter(name => name !== 'reviewLogs');

function groupKeys(keys: readonly string[]): KeyGroups {
  const groups: KeyGroups = {};
  keys.forEach(key =>
    (groups[key.slice(0, key.indexOf(':'))] ??= []).push(key),
  );
  return groups;
}

async function readTable<Name extends TableName>(
  keyValueStore: KeyValueStore,
  table: Name,
  keys: readonly string[],
  snapshot: Snapshot,
): Promise<void> {
  const records = snapshot.tables[table];
  const { getId } = TABLES[table];
  function addRow(key: string, json: string) {
    const record = parseRecord(table, json);
    if (record) {
      records.set(getId(record), record);
    } else if (json === TOMBSTONE) {
      snapshot.obsoleteKeys.push(key);
    } else {
      snapshot.corruptRows.set(key, json);
    }
  }

  for (const batch of splitIntoBatches(keys)) {
    const values = await keyValueStore.getMany(batch);
    batch.forEach(key => addRow(key, values[key] ?? TOMBSTONE));
  }
}

/** Drops the items of deleted packs and returns their keys. */
function dropDeletedPackItems({ tables, obsoleteKeys }: Snapshot): string[] {
  const tombstoneKeys = new Set(obsoleteKeys);
  const deletedItems = [...tables.packItems.values()].filter(item =>
    tombstoneKeys.has(getRecordKey('packs', item.packId)),
  );
  deletedItems.forEach(item => tables.packItems.delete(item.id));
  return deletedItems.map(item => getRecordKey('packItems', item.id));
}

/** Drops the rows whose item did not load, and returns the keys of deleted items' rows. */
function dropUnownedRows(
  { tables, corruptRows }: Snapshot,
  table: 'cardStates' | 'reviewLogs',
  keys: readonly string[],
): string[] {
  const prefixLength = getRecordKey(table, '').length;
  const unownedIds = keys
    .map(key => key.slice(prefixLength))
    .filter(id => !tables.people.has(id) && !tables.packItems.has(id));
  unownedIds.forEach(id => tables[table].delete(id));
  return unownedIds
    .filter(
      id =>
        !corruptRows.has(getRecordKey('people', id)) &&
        !corruptRows.has(getRecordKey('packItems', id)),
    )
    .map(id => getRecordKey(table, id));
}

/** Reads every row of `keys` except review logs. It writes nothing. */
export async function readSnapshot(
  keyValueStore: KeyValueStore,
  keys: readonly string[],
): Promise<Snapshot> {
  const keyGroups = groupKeys(keys);
  const snapshot: Snapshot = {
    tables: createMutableTables(),
    corruptRows: new Map(),
    quarantinedKeys: keyGroups[QUARANTINE_NAMESPACE] ?? [],
    obsoleteKeys: [],
  };
  for (const table of LAUNCH_TABLES) {
    await readTable(keyValueStore, table, keyGroups[table] ?? [], snapshot);
  }

  const packItemKeys = dropDeletedPackItems(snapshot);
  return {
    ...snapshot,
    quarantinedKeys: [
      ...snapshot.quarantinedKeys,
      ...snapshot.corruptRows.keys(),
    ],
    obsoleteKeys: [
      ...dropUnownedRows(snapshot, 'reviewLogs', keyGroups.reviewLogs ?? []),
      ...dropUnownedRows(snapshot, 'cardStates', keyGroups.cardStates ?? []),
      ...packItemKeys,
      ...snapshot.obsoleteKeys,
    ],
  };
}
