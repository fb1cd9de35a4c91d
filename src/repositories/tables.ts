import * as z from 'zod/mini';
import {
  cardStateSchema,
  eventSchema,
  myCardSchema,
  packItemSchema,
  packSchema,
  personSchema,
  reminderScheduleSchema,
  reviewCountSchema,
  reviewLogSchema,
  settingsSchema,
  type CardState,
  type Event,
  type MyCard,
  type Pack,
  type PackItem,
  type Person,
  type ReminderSchedule,
  type ReviewCount,
  type ReviewLog,
  type Settings,
} from '../domain/records';
import { RecordTable } from '../domain/RecordTable';

export interface TableRecords {
  people: Person;
  cardStates: CardState;
  reviewLogs: ReviewLog;
  reviewCounts: ReviewCount;
  packs: Pack;
  packItems: PackItem;
  events: Event;
  myCard: MyCard;
  settings: Settings;
  reminderSchedule: ReminderSchedule;
}

export type TableName = keyof TableRecords;

interface Table<Row> {
  schema: z.ZodMiniType<Row>;
  getId(record: Row): string;
}

/** The ID of the only record in `myCard`, `settings` and `reminderSchedule`. */
export const SINGLETON_ID = 'current';

/** The schemas of large tables are compiled, since launch validates every row. */
export const TABLES: { [Name in TableName]: Table<TableRecords[Name]> } = {
  people: { schema: z.compile(personSchema), getId: person => person.id },
  cardStates: {
    schema: z.compile(cardStateSchema),
    getId: state => state.itemId,
  },
  reviewLogs: { schema: reviewLogSchema, getId: log => log.itemId },
  reviewCounts: { schema: reviewCountSchema, getId: count => count.date },
  packs: { schema: packSchema, getId: pack => pack.id },
  packItems: { schema: z.compile(packItemSchema), getId: item => item.id },
  events: { schema: eventSchema, getId: event => event.id },
  myCard: { schema: myCardSchema, getId: () => SINGLETON_ID },
  settings: { schema: settingsSchema, getId: () => SINGLETON_ID },
  reminderSchedule: {
    schema: reminderScheduleSchema,
    getId: () => SINGLETON_ID,
  },
};

export const TABLE_NAMES = Object.keys(TABLES) as TableName[];

/** Records by ID. `reviewLogs` is always empty: logs are read one at a time. */
export type Tables = {
  [Name in TableName]: RecordTable<TableRecords[Name]>;
};

export type MutableTables = {
  [Name in TableName]: Map<string, TableRecords[Name]>;
};

export function createMutableTables(): MutableTables {
  const entries = TABLE_NAMES.map(name => [name, new Map()]);
  return Object.fromEntries(entries);
}

export function freezeTables(tables: MutableTables): Tables {
  const entries = TABLE_NAMES.map(name => [
    name,
    RecordTable.fromMap<object>(tables[name]),
  ]);
  return Object.fromEntries(entries);
}

export function createEmptyTables(): Tables {
  return freezeTables(createMutableTables());
}

/** Returns undefined if `json` is not a valid record of table `name`. */
export function parseRecord<Name extends TableName>(
  name: Name,
  json: string,
): TableRecords[Name] | undefined {
  try {
    const record = JSON.parse(json);
    return z.validate(TABLES[name].schema, record)
      ? (record as TableRecords[Name])
      : undefined;
  } catch {
    return undefined;
  }
}
