import fc from 'fast-check';
import { RecordTable } from './RecordTable';

const IDS = [...'abcdef'];

const updateArbitrary = fc.record({
  id: fc.constantFrom(...IDS),
  record: fc.option(fc.record({ value: fc.nat() }), { nil: undefined }),
});

test('every version reads like a copied Map, also when versions branch', () => {
  const commitArbitrary = fc.record({
    baseIndex: fc.nat(),
    updates: fc.array(updateArbitrary),
  });
  fc.assert(
    fc.property(fc.array(commitArbitrary), commits => {
      const initialMap = new Map([['a', { value: 0 }]]);
      const versions = [
        { table: RecordTable.fromMap(initialMap), map: initialMap },
      ];
      for (const { baseIndex, updates } of commits) {
        const base = versions[baseIndex % versions.length];
        const map = new Map(base.map);
        updates.forEach(({ id, record }) =>
          record ? map.set(id, record) : map.delete(id),
        );
        versions.push({ table: base.table.applyUpdates(updates), map });
      }
      for (const { table, map } of versions) {
        expect(new Map(table)).toEqual(map);
        expect(table.size).toBe(map.size);
        expect(table.listRecords()).toEqual(
          [...table.keys()].map(id => map.get(id)),
        );
        expect(IDS.map(id => table.get(id))).toEqual(
          IDS.map(id => map.get(id)),
        );
      }
    }),
    { seed: 1 },
  );
});

test('lists additions, replacements and deletions since an earlier version', () => {
  const [kept, replaced, deleted, replacement, added] = IDS.map(name => ({
    name,
  }));
  const table = RecordTable.fromMap(
    new Map(Object.entries({ kept, replaced, deleted })),
  );
  const updatedTable = table.applyUpdates([
    { id: 'replaced', record: replacement },
    { id: 'deleted' },
    { id: 'added', record: added },
  ]);
  expect(updatedTable.listChangesSince(table)).toEqual([
    { previous: replaced, current: replacement },
    { previous: deleted, current: undefined },
    { previous: undefined, current: added },
  ]);
});

test('an unrelated table has no list of changes', () => {
  expect(
    RecordTable.fromMap(new Map()).listChangesSince(
      RecordTable.fromMap(new Map()),
    ),
  ).toBeUndefined();
});
