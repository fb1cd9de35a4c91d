import fc from 'fast-check';
import { RecordTable } from '../domain/RecordTable';
import { createGroupIndexSelector } from './groupIndex';

const TAGS = ['red', 'green', 'blue'];

const updateArbitrary = fc
  .record({
    id: fc.constantFrom(...'abcde'),
    tags: fc.option(fc.subarray(TAGS)),
  })
  .map(({ id, tags }) => ({ id, record: tags ? { id, tags } : undefined }));

function listExpectedGroups(table) {
  return TAGS.map(tag => {
    const records = table
      .listRecords()
      .filter(({ tags }) => tags.includes(tag));
    return [tag, records.map(({ id }) => id).sort()];
  }).filter(([, ids]) => ids.length > 0);
}

test('the index matches the table in whichever order its versions are selected', () => {
  fc.assert(
    fc.property(fc.array(fc.array(updateArbitrary)), commits => {
      const selectIndex = createGroupIndexSelector(
        table => table,
        record => record.tags,
      );
      const tables = [RecordTable.fromMap(new Map())];
      commits.forEach(updates =>
        tables.push(tables.at(-1).applyUpdates(updates)),
      );
      for (const table of [...[...tables].reverse(), ...tables]) {
        const groups = [...selectIndex(table)].map(([tag, ids]) => [
          tag,
          [...ids].sort(),
        ]);
        expect(new Map(groups)).toEqual(new Map(listExpectedGroups(table)));
      }
    }),
    { seed: 1 },
  );
});
