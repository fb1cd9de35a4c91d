import { buildSearchKey } from '../search';
import { createNamesakeFinder } from './duplicates';

function findNamesakes(savedFields, name) {
  const person = { ...savedFields, searchKey: buildSearchKey(savedFields) };
  return createNamesakeFinder(new Map([['id', person]]))(name);
}

const SAME_NAMES = [
  ['Zoë Müller', ' ZOE  muller'],
  ['Camille van Doorn', 'van Doorn, Camille'],
  ['Siobhan O’Brien', "siobhan o'brien"],
  ['陳偉', '陈伟'],
  ['王芳', '王 芳'],
  ['李浩然 Howard Li', 'Howard Li 李浩然'],
];
const DIFFERENT_NAMES = [
  ['王芳', '王方'],
  ['王芳', 'Wang Fang'],
  ['杨林', '林杨'],
  ['Amy Lee', 'May Lee'],
  ['Ana', 'Ana Lee'],
  ['Amy 王', 'Ben 王'],
  ['?', '!'],
];

test.each([
  ...SAME_NAMES,
  ['Xiao Ming Wang', 'Wang Xiaoming'],
  ['Ana Lee', 'AnaLee'],
  ['王芳', '芳 王'],
  ['陳怡君 Joyce Chen', '陈怡君'],
  ['張家豪', 'Kevin 張家豪'],
])('saved %j is found as %j', (savedName, name) => {
  expect(findNamesakes({ name: savedName }, name)).toHaveLength(1);
});

test.each(DIFFERENT_NAMES)('saved %j is not found as %j', (savedName, name) => {
  expect(findNamesakes({ name: savedName }, name)).toEqual([]);
});

test('a person is found by their alternate name', () => {
  expect(
    findNamesakes({ name: '王芳', altName: 'Fiona Wang' }, 'fiona wang'),
  ).toHaveLength(1);
});

test('a person whose two names are equal is listed once', () => {
  expect(findNamesakes({ name: '陳偉', altName: '陈伟' }, '陈伟')).toHaveLength(
    1,
  );
});
