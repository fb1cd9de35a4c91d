import type { Person } from '../records';
import { buildSearchKey } from '../search';
import { personFieldsSchema, type PersonFields } from './personFields';
import { resolvePinyin } from './pinyin';
import { normalizeTags } from './tags';

type PersonIdentity = Pick<
  Person,
  'id' | 'source' | 'contactId' | 'photoFileName' | 'createdAt'
>;

/**
 * Builds the record to store; `previousFields` are those of the record that it
 * replaces. Throws a `ZodError` if `fields` is invalid.
 */
export function buildPerson(
  identity: PersonIdentity,
  fields: PersonFields,
  knownTags: readonly string[],
  now: Date,
  previousFields?: PersonFields,
): Person {
  const validFields = personFieldsSchema.parse(fields);
  const content = {
    ...validFields,
    altName: validFields.altName || undefined,
    pinyin: resolvePinyin(validFields, previousFields) || undefined,
    eventId: validFields.eventId,
    tags: normalizeTags(validFields.tags, knownTags),
  };
  return {
    ...identity,
    ...content,
    updatedAt: now.toISOString(),
    searchKey: buildSearchKey(content),
  };
}
