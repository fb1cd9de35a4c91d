/** A record before and after a change; undefined means that it is absent. */
export interface RecordChange<Row> {
  previous: Row | undefined;
  current: Row | undefined;
}

/** Gives each ID an array index for good. Every version of a table shares one. */
interface SlotIndex {
  ids: string[];
  slotById: Map<string, number>;
}

/**
 * An immutable map of records by ID, in order of first insertion. An update
 * copies one array, which on Hermes is about 20 times faster than copying a `Map`.
 */
export class RecordTable<Row extends object> implements ReadonlyMap<
  string,
  Row
> {
  private constructor(
    private readonly index: SlotIndex,
    private readonly slots: readonly (Row | undefined)[],
    readonly size: number,
  ) {}

  static fromMap<Row extends object>(
    records: ReadonlyMap<string, Row>,
  ): RecordTable<Row> {
    const index: SlotIndex = { ids: [], slotById: new Map() };
    const slots: Row[] = [];
    records.forEach((record, id) => {
      index.slotById.set(id, slots.length);
      index.ids.push(id);
      slots.push(record);
    });
    return new RecordTable(index, slots, slots.length);
  }

  /** Returns a table with `updates` applied; an update without `record` deletes. */
  applyUpdates(
    updates: readonly { id: string; record?: Row }[],
  ): RecordTable<Row> {
    const { ids, slotById } = this.index;
    const slots = this.slots.slice();
    let size = this.size;
    for (const { id, record } of updates) {
      if (!slotById.has(id)) {
        slotById.set(id, ids.length);
        ids.push(id);
      }
      const slot = slotById.get(id)!;
      size += (record ? 1 : 0) - (slots[slot] ? 1 : 0);
      slots[slot] = record;
    }
    return new RecordTable(this.index, slots, size);
  }

  /** Lists the changes since `other`, or undefined if it is not a version of this table. */
  listChangesSince(other: RecordTable<Row>): RecordChange<Row>[] | undefined {
    if (other.index !== this.index) {
      return undefined;
    }
    const changes: RecordChange<Row>[] = [];
    const slotCount = this.index.ids.length;
    for (let slot = 0; slot < slotCount; slot += 1) {
      const previous = other.slots[slot];
      const current = this.slots[slot];
      if (previous !== current) {
        changes.push({ previous, current });
      }
    }
    return changes;
  }

  /** Returns a new array of the records. */
  listRecords(): Row[] {
    const hasEmptySlots = this.size < this.slots.length;
    return (
      hasEmptySlots ? this.slots.filter(Boolean) : this.slots.slice()
    ) as Row[];
  }

  get(id: string): Row | undefined {
    const slot = this.index.slotById.get(id);
    return slot === undefined ? undefined : this.slots[slot];
  }

  has(id: string): boolean {
    return this.get(id) !== undefined;
  }

  forEach(visitRecord: (record: Row, id: string, table: this) => void): void {
    const { slots } = this;
    const { ids } = this.index;
    for (let slot = 0; slot < slots.length; slot += 1) {
      const record = slots[slot];
      if (record) {
        visitRecord(record, ids[slot]!, this);
      }
    }
  }

  keys(): MapIterator<string> {
    return this.index.ids.filter((_, slot) => this.slots[slot]).values();
  }

  values(): MapIterator<Row> {
    return this.listRecords().values();
  }

  entries(): MapIterator<[string, Row]> {
    return Array.from(this.keys(), (id): [string, Row] => [
      id,
      this.get(id)!,
    ]).values();
  }

  [Symbol.iterator](): MapIterator<[string, Row]> {
    return this.entries();
  }
}
