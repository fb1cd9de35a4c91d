/** `saved` matches a saved person; `repeated` matches another entry of the batch. */
export type DuplicateKind = 'saved' | 'repeated';

interface BatchEntry {
  id: number;
  /** From `getDuplicateKey`; empty for an entry without a name. */
  duplicateKey: string;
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
    if (entry.duplicateKey === '') {
      continue;
    }
    const original = originals.get(entry.duplicateKey);
    if (!original) {
      originals.set(entry.duplicateKey, entry);
    } else if (entry.photo && !original.photo) {
      originals.set(entry.duplicateKey, entry);
      duplicates.set(original.id, 'repeated');
    } else {
      duplicates.set(entry.id, 'repeated');
    }
  }
  for (const { id, hasSavedNamesake } of originals.values()) {
    if (hasSavedNamesake) {
      duplicates.set(id, 'saved');
    }
  }
  return duplicates;
}
