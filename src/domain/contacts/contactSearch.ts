import type { SearchKey } from '../records';
import { buildSearchKey, createQueryMatcher } from '../search';

/** Keeps the keys of one chunk within a frame on Hermes. */
export const KEY_CHUNK_SIZE = 100;

export type Indexed<Entry> = Entry & { searchKey: SearchKey };

/**
 * Adds search keys to `entries` and sorts them like the People list. It awaits
 * `yieldToEventLoop` before each chunk, and before sorting.
 */
export async function indexContacts<Entry extends { name: string }>(
  entries: readonly Entry[],
  yieldToEventLoop: () => Promise<void>,
): Promise<Indexed<Entry>[]> {
  const indexedEntries: Indexed<Entry>[] = [];
  for (let start = 0; start < entries.length; start += KEY_CHUNK_SIZE) {
    await yieldToEventLoop();
    for (const entry of entries.slice(start, start + KEY_CHUNK_SIZE)) {
      const searchKey = buildSearchKey({
        name: entry.name,
        note: '',
        tags: [],
      });
      indexedEntries.push({ ...entry, searchKey });
    }
  }
  await yieldToEventLoop();
  return indexedEntries.sort((first, second) =>
    first.searchKey.sortKey < second.searchKey.sortKey ? -1 : 1,
  );
}

export function searchContacts<Entry>(
  entries: readonly Indexed<Entry>[],
  query: string,
): readonly Indexed<Entry>[] {
  if (query.trim() === '') {
    return entries;
  }
  const matchesQuery = createQueryMatcher(query);
  return entries.filter(entry => matchesQuery(entry.searchKey));
}
