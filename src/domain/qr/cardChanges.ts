/** The fields that a scanned card can change. Empty and undefined both mean none. */
export interface CardDetails {
  photo?: string;
  note?: string;
  event?: string;
}

export type CardField = keyof CardDetails;

export interface CardChange {
  field: CardField;
  /** `add` fills an empty field, and `replace` overwrites a saved value. */
  kind: 'add' | 'replace';
}

const CARD_FIELDS: readonly CardField[] = ['photo', 'note', 'event'];

/** Lists what `scanned` offers for the `saved` person. It never offers to clear a field. */
export function listCardChanges(
  saved: CardDetails,
  scanned: CardDetails,
): CardChange[] {
  return CARD_FIELDS.filter(
    field => scanned[field] && scanned[field] !== saved[field],
  ).map(field => ({ field, kind: saved[field] ? 'replace' : 'add' }));
}
