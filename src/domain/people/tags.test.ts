import { normalizeTags, splitTags } from './tags';

test('splits on Latin and Chinese separators and drops empty entries', () => {
  expect(splitTags(' Period  3,, 設計、Choir； ')).toEqual([
    'Period 3',
    '設計',
    'Choir',
  ]);
});

test('adopts the spelling of a known tag', () => {
  expect(normalizeTags(['period３'], ['Period 3'])).toEqual(['Period 3']);
});

test('keeps the first spelling of a repeated tag', () => {
  expect(normalizeTags(['Choir', 'CHOIR'], [])).toEqual(['Choir']);
});
