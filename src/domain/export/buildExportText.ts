import type { Event, Pack, PackItem, Person } from '../records';
import { formatField } from './formatField';

interface PackRecords {
  packs: ReadonlyMap<string, Pack>;
  packItems: ReadonlyMap<string, PackItem>;
}

type FieldName =
  | 'name'
  | 'altName'
  | 'pinyin'
  | 'event'
  | 'tags'
  | 'note'
  | 'pack'
  | 'prompt'
  | 'answer';

/** The localised text of the file. */
export interface ExportStrings {
  title: string;
  notice: string;
  peopleHeading: string;
  packsHeading: string;
  /** Stands for a prompt image. */
  picture: string;
  listSeparator: string;
  /** Each label includes its colon. */
  labels: Record<FieldName, string>;
}

const HEADING_RULE = '='.repeat(32);
const PACK_RULE = '-'.repeat(32);

function compareStrings(first: string, second: string): number {
  return first < second ? -1 : Number(first > second);
}

/** Formats the fields that have a value, one per line. */
function formatBlock(fields: [label: string, value?: string][]): string {
  return fields
    .flatMap(([label, value]) => (value ? formatField(label, value) : []))
    .join('\n');
}

export function formatPerson(
  person: Person,
  events: ReadonlyMap<string, Event>,
  { labels, listSeparator }: ExportStrings,
): string {
  return formatBlock([
    [labels.name, person.name],
    [labels.altName, person.altName],
    [labels.pinyin, person.pinyin],
    [labels.event, person.eventId && events.get(person.eventId)?.name],
    [labels.tags, person.tags.join(listSeparator)],
    [labels.note, person.note],
  ]);
}

function formatPackItem(
  { prompt, photoFileName, answer }: PackItem,
  { labels, picture }: ExportStrings,
): string {
  return formatBlock([
    [labels.prompt, photoFileName ? `${picture} ${prompt}`.trim() : prompt],
    [labels.answer, answer],
  ]);
}

function listPackBlocks(
  { packs, packItems }: PackRecords,
  strings: ExportStrings,
): string[] {
  const items = [...packItems.values()].sort(
    (first, second) => first.position - second.position,
  );
  return [...packs.values()]
    .sort((first, second) => compareStrings(first.createdAt, second.createdAt))
    .flatMap(pack => [
      `${formatField(strings.labels.pack, pack.title)}\n${PACK_RULE}`,
      ...items
        .filter(item => item.packId === pack.id)
        .map(item => formatPackItem(item, strings)),
    ]);
}

function addHeading(heading: string, blocks: string[]): string[] {
  return blocks.length > 0 ? [`${heading}\n${HEADING_RULE}`, ...blocks] : [];
}

/** Lists `personBlocks`, then packs by age, as blocks separated by a blank line. */
export function buildExportText(
  personBlocks: string[],
  records: PackRecords,
  strings: ExportStrings,
): string {
  const blocks = [
    `${strings.title}\n${strings.notice}`,
    ...addHeading(strings.peopleHeading, personBlocks),
    ...addHeading(strings.packsHeading, listPackBlocks(records, strings)),
  ];
  return `${blocks.join('\n\n')}\n`;
}
