import { listCardChanges } from '.';

test('an empty field is added and a filled one replaced', () => {
  expect(
    listCardChanges({ note: 'Old' }, { photo: 'new.jpg', note: 'New' }),
  ).toEqual([
    { field: 'photo', kind: 'add' },
    { field: 'note', kind: 'replace' },
  ]);
});

test('an equal or empty scanned value is no change', () => {
  const saved = { photo: 'old.jpg', note: 'Old', event: 'e1' };
  expect(listCardChanges(saved, { note: '', event: 'e1' })).toEqual([]);
});
