import * as z from 'zod/mini';

/** A UTC instant from `Date.toISOString()`. These compare correctly as strings. */
const dateTimeSchema = z
  .string()
  .check(z.regex(/^\d{4}-[01]\d-[0-3]\dT[0-2]\d:[0-5]\d:[0-5]\d\.\d{3}Z$/));
/** A local calendar date, `yyyy-MM-dd`. */
const dateSchema = z.iso.date();
const timeOfDaySchema = z.string().check(z.regex(/^([01]\d|2[0-3]):[0-5]\d$/));
const optionalStringSchema = z.optional(z.string());

export const BOXES = [1, 2, 3, 4, 5] as const;
export const LANGUAGES = ['en', 'zh-Hans', 'zh-Hant'] as const;
export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

const searchKeySchema = z.object({
  version: z.number(),
  /** Tokens of the name, alternate name and pinyin. */
  names: z.string(),
  /** Tokens of the note and tags. */
  details: z.string(),
  /** Orders people by plain string comparison. */
  sortKey: z.string(),
});

export const personSchema = z.object({
  id: z.string(),
  name: z.string(),
  altName: optionalStringSchema,
  pinyin: optionalStringSchema,
  /** Relative to the photo directory, whose path changes between iOS updates. */
  photoFileName: optionalStringSchema,
  note: z.string(),
  showNoteInPractice: z.boolean(),
  source: z.enum(['photo', 'screenshot', 'contact', 'qr', 'manual']),
  contactId: optionalStringSchema,
  /** An `eventId` without an event means no event. */
  eventId: optionalStringSchema,
  tags: z.array(z.string()),
  createdAt: dateTimeSchema,
  updatedAt: dateTimeSchema,
  searchKey: searchKeySchema,
});

export const cardStateSchema = z.object({
  id: z.string(),
  itemType: z.enum(['person', 'packItem']),
  itemId: z.string(),
  box: z.literal(BOXES),
  dueAt: dateTimeSchema,
  lastReviewedAt: z.optional(dateTimeSchema),
  lapses: z.number(),
});

const reviewSchema = z.object({
  id: z.string(),
  cardStateId: z.string(),
  rating: z.enum(['forgot', 'hard', 'good']),
  reviewedAt: dateTimeSchema,
});

export const reviewLogSchema = z.object({
  itemId: z.string(),
  reviews: z.array(reviewSchema),
});

export const reviewCountSchema = z.object({
  date: dateSchema,
  count: z.number(),
});

export const packSchema = z.object({
  id: z.string(),
  title: z.string(),
  createdAt: dateTimeSchema,
});

export const packItemSchema = z.object({
  id: z.string(),
  packId: z.string(),
  prompt: z.string(),
  /** The prompt image. */
  photoFileName: optionalStringSchema,
  answer: z.string(),
  /** Orders the items of a pack. */
  position: z.number(),
});

export const eventSchema = z.object({
  id: z.string(),
  code: z.string(),
  name: z.string(),
  date: dateSchema,
  joinedAt: dateTimeSchema,
  /** True for an event joined by typed code, until its QR code is scanned. */
  isProvisional: z.optional(z.boolean()),
});

export const myCardSchema = z.object({
  name: z.string(),
  photoFileName: optionalStringSchema,
  note: z.string(),
  includePhotoInCode: z.boolean(),
});

export const settingsSchema = z.object({
  language: z.enum(LANGUAGES),
  theme: z.enum(THEME_PREFERENCES),
  hasOnboarded: z.boolean(),
  reminderOn: z.boolean(),
  reminderTime: timeOfDaySchema,
  statsOn: z.boolean(),
  lastReminderDate: z.optional(dateSchema),
  /** The number of quarantined records that the user has been told about. */
  reportedQuarantineCount: z.number(),
});

export const reminderScheduleSchema = z.object({
  /** iOS triggers follow the wall clock when the time zone changes. */
  reminderTime: timeOfDaySchema,
  triggers: z.array(z.object({ date: dateSchema, time: dateTimeSchema })),
});

export type Box = (typeof BOXES)[number];
export type Language = (typeof LANGUAGES)[number];
export type ThemePreference = (typeof THEME_PREFERENCES)[number];
export type SearchKey = z.infer<typeof searchKeySchema>;
export type Person = z.infer<typeof personSchema>;
export type CardState = z.infer<typeof cardStateSchema>;
export type Review = z.infer<typeof reviewSchema>;
export type Rating = Review['rating'];
export type ReviewLog = z.infer<typeof reviewLogSchema>;
export type ReviewCount = z.infer<typeof reviewCountSchema>;
export type Pack = z.infer<typeof packSchema>;
export type PackItem = z.infer<typeof packItemSchema>;
export type Event = z.infer<typeof eventSchema>;
export type MyCard = z.infer<typeof myCardSchema>;
export type Settings = z.infer<typeof settingsSchema>;
export type ReminderSchedule = z.infer<typeof reminderScheduleSchema>;
