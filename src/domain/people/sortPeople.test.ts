import fc from 'fast-check';
import { RecordTable } from '../RecordTable';
import { buildSearchKey } from '../search';
import { comparePeople, sortPeople } from './sortPeople';

function createPerson(id, name, pinyin) {
  return { id, name, searchKey: buildSearchKey({ name, pinyin }) };
}

function sortNames(people) {
  const table = new Map(people.map(person => [person.id, person]));
  return sortPeople(RecordTable.fromMap(table)).list.map(person => person.name);
}

test('sorts Chinese names by pinyin among Latin names', () => {
  const names = ['Zoe', '曾志偉', 'émile', '陳偉', 'Bo', '王芳'];
  expect(sortNames(names.map(name => createPerson(name, name)))).toEqual([
    'Bo',
    '陳偉',
    'émile',
    '王芳',
    '曾志偉',
    'Zoe',
  ]);
});

test('sorts a Chinese name by its edited pinyin', () => {
  expect(
    sortNames([
      createPerson('1', '黃明', 'wong ming'),
      createPerson('2', 'Omar'),
    ]),
  ).toEqual(['Omar', '黃明']);
});

test('updating a sorted list equals sorting from scratch', () => {
  const change = fc.record({
    id: fc.constantFrom(...'12345678'),
    name: fc.option(fc.constantFrom('Ana', 'Bo', 'Cy', 'Di')),
  });
  fc.assert(
    fc.property(fc.array(fc.array(change)), commits => {
      let sorted = sortPeople(RecordTable.fromMap(new Map()));
      for (const changes of commits) {
        const table = sorted.table.applyUpdates(
          changes.map(({ id, name }) => ({
            id,
            record: name ? createPerson(id, name) : undefined,
          })),
        );
        sorted = sortPeople(table, sorted);
        expect(sorted.list).toEqual([...table.values()].sort(comparePeople));
      }
    }),
    { seed: 1 },
  );
});
