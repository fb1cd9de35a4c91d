import { launchContext, readStoredPeople } from '../../../test/context';
import { MAX_BATCH_SIZE } from '../../domain/limits';
import { buildSearchKey } from '../../domain/search';
import { addPeople } from './addPeople';
import { setPeopleEvent } from './setPeopleEvent';
import { tagPeople } from './tagPeople';
import { untagPeople } from './untagPeople';

let context;
let personIds;

beforeEach(async () => {
  context = await launchContext();
  const people = await addPeople(context, [
    { name: 'Ana', source: 'manual', tags: ['Choir'], eventId: 'offsite' },
    { name: '王芳', source: 'manual', note: 'Alto', tags: ['Period 3'] },
  ]);
  personIds = people.map(person => person.id);
});

async function readStoredField(field) {
  return (await readStoredPeople(context.services)).map(
    person => person[field],
  );
}

test('tagging adds a known tag once, in its saved spelling', async () => {
  await tagPeople(context, personIds, ['period3']);
  expect(await readStoredField('tags')).toEqual([
    ['Choir', 'Period 3'],
    ['Period 3'],
  ]);
});

test('tagging keeps the search keys current', async () => {
  await tagPeople(context, personIds, ['設計']);
  const people = await readStoredPeople(context.services);
  expect(people.map(person => person.searchKey)).toEqual(
    people.map(buildSearchKey),
  );
});

test('tagging is one write', async () => {
  const setMany = jest.spyOn(context.services.keyValueStore, 'setMany');
  await tagPeople(context, personIds, ['Design']);
  expect(setMany).toHaveBeenCalledTimes(1);
});

test('a selection over the limit is refused', async () => {
  const tooManyIds = Array(MAX_BATCH_SIZE + 1).fill(personIds[0]);
  await expect(tagPeople(context, tooManyIds, ['Design'])).rejects.toThrow(
    RangeError,
  );
});

test('untagging keeps the other tags', async () => {
  await untagPeople(context, personIds, 'Choir');
  expect(await readStoredField('tags')).toEqual([[], ['Period 3']]);
});

test.each(['fair', undefined])(
  'eventId %s replaces every event',
  async eventId => {
    await setPeopleEvent(context, personIds, eventId);
    expect(await readStoredField('eventId')).toEqual([eventId, eventId]);
  },
);
