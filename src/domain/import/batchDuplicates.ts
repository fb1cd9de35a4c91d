/** `saved` matches a saved person; `repeated` matches another entry of the batch. */
export type DuplicateKind = 'saved' | 'repeated';

interface BatchEntry {
  id: number;
  /** From `listNameKeys`; empty for an entry without a name. */
  nameKeys: readonly string[];
  hasSavedNamesake: boolean;
  photo?: object;
}

/**
 * Maps the ID of each likely duplicate to its kind. Of repeated entries, the
 * first with a photo is the original, since a screenshot's edge can cut one off.
 */
export function findBatchDuplicates(
  entries: readonly BatchEntry[],
): Map<number, DuplicateKind> {
  const duplicates = new Map<number, DuplicateKind>();
  const originals = new Map<string, BatchEntry>();
  for (const entry of entries) {
    const sharedKey = entry.nameKeys.find(key => originals.has(key));
    const original = sharedKey && originals.get(sharedKey);
    if (original && (original.photo || !entry.photo)) {
      duplicates.set(entry.id, 'repeated');
      continue;
    }
    if (original) {
      duplicates.set(original.id, 'repeated');
    }
    entry.nameKeys.forEach(key => originals.set(key, entry));
  }
  for (const { id, hasSavedNamesake } of entries) {
    if (hasSavedNamesake && !duplicates.has(id)) {
      duplicates.set(id, 'saved');
    }
  }
  return duplicates;
}
