import type { ReviewLog } from '../domain/records';
import type { KeyValueStore } from '../services/storage';
import { removeKeys } from './batches';
import type { RowChange } from './changes';
import {
  ERASE_MARKER_KEY,
  FORMAT_VERSION,
  FORMAT_VERSION_KEY,
  getRecordKey,
  QUARANTINE_NAMESPACE,
  TOMBSTONE,
} from './keys';
import { readSnapshot, type Snapshot } from './readSnapshot';
import { parseRecord } from './tables';

export class NewerFormatError extends Error {
  constructor(storedVersion: number) {
    super(`Stored format version ${storedVersion} exceeds ${FORMAT_VERSION}.`);
  }
}

/** Stores records as JSON rows. Callers serialise all calls. */
export class RecordRepository {
  private corruptRows = new Map<string, string>();
  private isErasePending = false;

  constructor(private readonly keyValueStore: KeyValueStore) {}

  /** Rejects on a failed read, or with `NewerFormatError`. It writes nothing. */
  async loadSnapshot(): Promise<Snapshot> {
    const metadata = await this.keyValueStore.getMany([
      FORMAT_VERSION_KEY,
      ERASE_MARKER_KEY,
    ]);
    const storedVersion = Number(metadata[FORMAT_VERSION_KEY]);
    if (storedVersion > FORMAT_VERSION) {
      throw new NewerFormatError(storedVersion);
    }
    this.isErasePending = Boolean(metadata[ERASE_MARKER_KEY]);
    const keys = this.isErasePending
      ? []
      : await this.keyValueStore.getAllKeys();
    const snapshot = await readSnapshot(this.keyValueStore, keys);
    this.corruptRows = snapshot.corruptRows;
    return snapshot;
  }

  /** An absent or corrupt log reads as empty. */
  async readReviewLog(itemId: string): Promise<ReviewLog> {
    const key = getRecordKey('reviewLogs', itemId);
    const json = (await this.keyValueStore.getMany([key]))[key] ?? TOMBSTONE;
    const log = parseRecord('reviewLogs', json);
    if (!log && json !== TOMBSTONE) {
      this.corruptRows.set(key, json);
    }
    return log ?? { itemId, reviews: [] };
  }

  /** Writes all of `rows` or none. A corrupt row is copied before it is replaced. */
  async commitRows(rows: readonly RowChange[]): Promise<void> {
    await this.finishErase();
    const entries: Record<string, string> = {
      [FORMAT_VERSION_KEY]: String(FORMAT_VERSION),
    };
    for (const { table, id, record } of rows) {
      const key = getRecordKey(table, id);
      entries[key] = record ? JSON.stringify(record) : TOMBSTONE;
      const corruptValue = this.corruptRows.get(key);
      if (corruptValue !== undefined) {
        entries[`${QUARANTINE_NAMESPACE}:${key}`] = corruptValue;
      }
    }
    await this.keyValueStore.setMany(entries);
  }

  /** Removes the rows of committed deletions. */
  async purgeKeys(keys: readonly string[]): Promise<void> {
    await this.finishErase();
    await removeKeys(this.keyValueStore, keys);
  }

  /** Deletes all data with one write. The next commit or purge removes the rows. */
  async commitErase(): Promise<void> {
    await this.keyValueStore.setMany({ [ERASE_MARKER_KEY]: 'true' });
    this.isErasePending = true;
    this.corruptRows.clear();
  }

  private async finishErase(): Promise<void> {
    if (!this.isErasePending) {
      return;
    }
    const keys = await this.keyValueStore.getAllKeys();
    await removeKeys(this.keyValueStore, [
      ...keys.filter(key => key !== ERASE_MARKER_KEY),
      ERASE_MARKER_KEY,
    ]);
    this.isErasePending = false;
  }
}
