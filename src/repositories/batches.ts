import type { KeyValueStore } from '../services/storage';

/** SQLite before Android 12 binds at most 999 variables in one statement. */
const KEYS_PER_CALL = 900;

export function splitIntoBatches<Item>(items: readonly Item[]): Item[][] {
  const batchCount = Math.ceil(items.length / KEYS_PER_CALL);
  return Array.from({ length: batchCount }, (_, index) =>
    items.slice(index * KEYS_PER_CALL, (index + 1) * KEYS_PER_CALL),
  );
}

/** Removes `keys` in order, so that a marker listed last is removed last. */
export async function removeKeys(
  keyValueStore: KeyValueStore,
  keys: readonly string[],
): Promise<void> {
  for (const batch of splitIntoBatches(keys)) {
    await keyValueStore.removeMany(batch);
  }
}
