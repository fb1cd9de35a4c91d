import type { RecordTable } from '../domain/RecordTable';
import {
  TABLE_NAMES,
  TABLES,
  type TableName,
  type TableRecords,
  type Tables,
} from './tables';

/** The writes of one user action. */
export interface Changes {
  put?: { [Name in TableName]?: readonly TableRecords[Name][] };
  /**
   * IDs by table. Removing a person or pack item also removes its card state,
   * review log and photo; removing a pack also removes its items.
   */
  remove?: { [Name in TableName]?: readonly string[] };
}

/** One changed row; `record` is undefined for a deletion. */
export interface RowChange {
  table: TableName;
  id: string;
  record?: TableRecords[TableName];
}

function listTableChanges<Name extends TableName>(
  table: Name,
  { put, remove }: Changes,
): RowChange[] {
  const records: readonly TableRecords[Name][] = put?.[table] ?? [];
  return [
    ...records.map(record => ({
      table,
      id: TABLES[table].getId(record),
      record,
    })),
    ...(remove?.[table] ?? []).map(id => ({ table, id })),
  ];
}

export function listRowChanges(changes: Changes): RowChange[] {
  return TABLE_NAMES.flatMap(table => listTableChanges(table, changes));
}

/**
 * Lists the rows that depend on the rows in `remove`, dependants first. They
 * are not part of the commit: launch ignores and purges any that remain.
 */
export function listDependentDeletions(
  tables: Tables,
  { remove = {} }: Changes,
): RowChange[] {
  const { people = [], packItems = [], packs = [] } = remove;
  const packItemIds = packs.flatMap(packId =>
    tables.packItems
      .listRecords()
      .filter(item => item.packId === packId)
      .map(item => item.id),
  );
  const itemIds = [...people, ...packItems, ...packItemIds];
  return [
    ...itemIds.map(id => ({ table: 'reviewLogs' as const, id })),
    ...itemIds.map(id => ({ table: 'cardStates' as const, id })),
    ...packItemIds.map(id => ({ table: 'packItems' as const, id })),
  ];
}

/** Returns new versions of the tables that `rows` change. */
export function applyRowChanges(
  tables: Tables,
  rows: readonly RowChange[],
): Partial<Tables> {
  const entries = TABLE_NAMES.flatMap(name => {
    const updates = rows.filter(row => row.table === name);
    const table: RecordTable<object> = tables[name];
    return updates.length > 0 && name !== 'reviewLogs'
      ? [[name, table.applyUpdates(updates)]]
      : [];
  });
  return Object.fromEntries(entries);
}

export function getPhotoFileName(
  record: RowChange['record'],
): string | undefined {
  return record && 'photoFileName' in record ? record.photoFileName : undefined;
}

/** Lists the photo files that no record refers to once `rows` are applied. */
export function listObsoletePhotos(
  tables: Tables,
  rows: readonly RowChange[],
): string[] {
  return rows.flatMap(({ table, id, record }) => {
    const fileName = getPhotoFileName(tables[table].get(id));
    return fileName && fileName !== getPhotoFileName(record) ? [fileName] : [];
  });
}
