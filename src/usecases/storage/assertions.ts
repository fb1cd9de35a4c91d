import { MAX_BATCH_SIZE } from '../../domain/limits';

export function getRequiredRecord<Row>(
  records: ReadonlyMap<string, Row>,
  id: string,
): Row {
  const record = records.get(id);
  if (!record) {
    throw new Error(`No record has id "${id}".`);
  }
  return record;
}

export function assertBatchSize(entries: readonly unknown[]): void {
  if (entries.length > MAX_BATCH_SIZE) {
    throw new RangeError(
      `Batch size ${entries.length} exceeds ${MAX_BATCH_SIZE}.`,
    );
  }
}
