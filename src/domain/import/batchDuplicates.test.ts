import { listNameKeys } from '../people/duplicates';
import { findBatchDuplicates } from './batchDuplicates';

function listDuplicates(...entries) {
  return [
    ...findBatchDuplicates(
      entries.map((entry, index) => ({
        id: index + 1,
        nameKeys: listNameKeys('Ana'),
        hasSavedNamesake: false,
        ...entry,
      })),
    ),
  ];
}

test('every repeat after the first is marked', () => {
  expect(listDuplicates({}, { nameKeys: listNameKeys('Bo') }, {}, {})).toEqual([
    [3, 'repeated'],
    [4, 'repeated'],
  ]);
});

test('the repeat with a photo stays unmarked', () => {
  expect(listDuplicates({}, { photo: {} })).toEqual([[1, 'repeated']]);
});

test('a namesake of a saved person is marked', () => {
  expect(listDuplicates({ hasSavedNamesake: true })).toEqual([[1, 'saved']]);
});

test('entries without a name are not duplicates', () => {
  expect(
    listDuplicates(
      { nameKeys: listNameKeys(' ') },
      { nameKeys: listNameKeys(' ') },
    ),
  ).toEqual([]);
});

test('the repeat of a namesake is marked as repeated', () => {
  const namesake = { hasSavedNamesake: true };
  expect(Object.fromEntries(listDuplicates(namesake, namesake))).toEqual({
    1: 'saved',
    2: 'repeated',
  });
});

test.each([
  ['Camille van Doorn', 'van Doorn, Camille'],
  ['陳怡君 Joyce', '陈怡君'],
])('%s is repeated by %s', (first, second) => {
  const entries = [first, second].map(name => ({
    nameKeys: listNameKeys(name),
  }));
  expect(listDuplicates(...entries)).toEqual([[2, 'repeated']]);
});
