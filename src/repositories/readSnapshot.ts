import type { KeyValueStore } from '../services/storage';
import { splitIntoBatches } from './batches';
import { getRecordKey, QUARANTINE_PREFIX, TOMBSTONE } from './keys';
import {
  createEmptyTables,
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

const LAUNCH_TABLES = TABLE_NAMES.filter(name => name !== 'reviewLogs');

function listTableKeys(keys: readonly string[], table: TableName): string[] {
  const prefix = getRecordKey(table, '');
  return keys.filter(key => key.startsWith(prefix));
}

function getRecordId(table: TableName, key: string): string {
  return key.slice(table.length + 1);
}

async function readTable<Name extends TableName>(
  keyValueStore: KeyValueStore,
  table: Name,
  keys: readonly string[],
  snapshot: Snapshot,
): Promise<void> {
  const records = snapshot.tables[table];
  for (const batch of splitIntoBatches(keys)) {
    const values = await keyValueStore.getMany(batch);
    for (const key of batch) {
      const json = values[key] ?? TOMBSTONE;
      const record = json === TOMBSTONE ? undefined : parseRecord(table, json);
      if (record) {
        records.set(TABLES[table].getId(record), record);
      } else if (json === TOMBSTONE) {
        snapshot.obsoleteKeys.push(key);
      } else {
        snapshot.corruptRows.set(key, json);
      }
    }
  }
}

/** Drops the items of deleted packs, and the card rows of deleted items. */
function dropDependentRows(snapshot: Snapshot, keys: readonly string[]): void {
  const { tables, corruptRows } = snapshot;
  const tombstoneKeys = new Set(snapshot.obsoleteKeys);
  const itemKeys: string[] = [];
  for (const item of tables.packItems.values()) {
    if (tombstoneKeys.has(getRecordKey('packs', item.packId))) {
      tables.packItems.delete(item.id);
      itemKeys.push(getRecordKey('packItems', item.id));
    }
  }

  const cardKeys: string[] = [];
  for (const table of ['reviewLogs', 'cardStates'] as const) {
    for (const key of listTableKeys(keys, table)) {
      const itemId = getRecordId(table, key);
      if (tables.people.has(itemId) || tables.packItems.has(itemId)) {
        continue;
      }
      tables[table].delete(itemId);
      const isQuarantined =
        corruptRows.has(getRecordKey('people', itemId)) ||
        corruptRows.has(getRecordKey('packItems', itemId));
      if (!isQuarantined) {
        cardKeys.push(key);
      }
    }
  }
  snapshot.obsoleteKeys = [...cardKeys, ...itemKeys, ...snapshot.obsoleteKeys];
}

/** Reads every row of `keys` except review logs. It writes nothing. */
export async function readSnapshot(
  keyValueStore: KeyValueStore,
  keys: readonly string[],
): Promise<Snapshot> {
  const snapshot: Snapshot = {
    tables: createEmptyTables(),
    corruptRows: new Map(),
    quarantinedKeys: keys.filter(key => key.startsWith(QUARANTINE_PREFIX)),
    obsoleteKeys: [],
  };
  for (const table of LAUNCH_TABLES) {
    await readTable(keyValueStore, table, listTableKeys(keys, table), snapshot);
  }
  dropDependentRows(snapshot, keys);
  snapshot.quarantinedKeys.push(...snapshot.corruptRows.keys());
  return snapshot;
}
