import fc from 'fast-check';
import { buildSearchKey, createQueryMatcher, rankMatches } from '.';

function isMatch(person, query) {
  return createQueryMatcher(query)(buildSearchKey(person));
}

describe.each([
  ['any Han character', { name: '刘静' }, ['刘', '静'], ['李', '静刘']],
  ['Traditional for Simplified', { name: '郑华' }, ['鄭華', '華'], []],
  ['Simplified for Traditional', { name: '葉詩婷' }, ['叶诗婷', '诗婷'], []],
  ['a Taiwan variant', { name: 'Bo', note: '戴著眼鏡' }, ['戴着眼镜'], []],
  ['a Hong Kong variant', { name: '衞蘭' }, ['卫兰', '衛蘭'], []],
  [
    'a Chinese name typed with spaces',
    { name: '林 美玲' },
    ['林美玲', '美 玲'],
    [],
  ],
  [
    'pinyin from a syllable boundary',
    { name: '黄雅婷' },
    ['huangyating', 'huang ya', 'yat', 'ting', 'ting huang'],
    ['uang', 'huangting'],
  ],
  [
    'pinyin as keyboards compose it',
    { name: '黄雅婷' },
    ["huang'ya", 'huang\u2006ya', 'Huáng Yǎtíng', '黄ya'],
    [],
  ],
  ['pinyin initials', { name: '黄雅婷' }, ['hyt', 'hy', 'yt'], ['ht']],
  ['a surname reading', { name: '解曉東' }, ['xie', 'xiexiaodong', 'xxd'], []],
  ['a surname that is not first', { name: '小曾' }, ['xiaozeng'], []],
  ['a compound surname', { name: '尉遲琳' }, ['yuchilin'], []],
  ['ü as v or u', { name: '吕律' }, ['lv', 'lu', 'lülü', 'lvlv'], []],
  [
    'a character that conversion misreads',
    { name: '李乾坤' },
    ['liqiankun', '乾坤'],
    ['ligan'],
  ],
  [
    'edited pinyin',
    { name: '陳大文', pinyin: 'chan tai man' },
    ['chantai', 'ctm', 'chendawen'],
    [],
  ],
  [
    'a Latin alternate name',
    { name: '蔡冠宇', altName: 'Eric Tsai' },
    ['tsai', 'eric 蔡', 'guanyu'],
    [],
  ],
  [
    'a Chinese alternate name',
    { name: 'Eric Tsai', altName: '蔡冠宇' },
    ['caiguanyu', '冠宇'],
    [],
  ],
  [
    'a name in two scripts',
    { name: '周欣妍Cindy Chou' },
    ['cindy', 'zhouxinyan', '欣妍'],
    [],
  ],
  [
    'case, accents, width and word order',
    { name: 'Renée Núñez' },
    ['RENEE', 'nunez renee', '  renée ', 'ｒｅｎｅｅ', 'reneenu'],
    ['renata', 'enee'],
  ],
  [
    'letters that do not decompose',
    { name: 'Đặng Bjørn Weiß' },
    ['dang', 'bjorn', 'weiss'],
    [],
  ],
  [
    'apostrophes and hyphens',
    { name: 'Anne-Marie D’Arcy' },
    ["d'arcy", 'darcy', 'arcy', 'annemarie', 'marie'],
    [],
  ],
  ['Cyrillic and Greek', { name: 'Ольга Νίκος' }, ['ОЛЬ', 'νικοσ'], []],
  [
    'other scripts without spaces',
    { name: '김민수', altName: 'さくらこ', note: 'สมชาย' },
    ['민수', 'くら', 'ชาย'],
    ['민호'],
  ],
  ['emoji', { name: 'Bo', note: 'Plays🎸' }, ['🎸', 'plays'], ['🎹']],
  [
    'notes and tags',
    { name: 'Omar', note: 'Keeps bees', tags: ['Year 9'] },
    ['bee', 'year 9', 'year9', 'omar bees'],
    ['year 8'],
  ],
  [
    'a Chinese note',
    { name: 'Omar', note: '財務部門經理' },
    ['财务', '经理'],
    [],
  ],
  [
    'punctuation as text',
    { name: 'Sam Lee (host)' },
    ['(host'],
    ['.*', '(', '\\'],
  ],
])('%s', (_, person, matchingQueries, otherQueries) => {
  test.each([
    ...matchingQueries.map(query => [query, true]),
    ...otherQueries.map(query => [query, false]),
  ])('%j gives %s', (query, expected) => {
    expect(isMatch(person, query)).toBe(expected);
  });
});

test('a blank query matches everyone', () => {
  expect(isMatch({ name: 'Ana' }, ' \u3000')).toBe(true);
});

const character = fc.constantFrom(..."abÉøßİ1２ '’-.王陳乾單吕𠮷さ김ж🎸");
const text = fc.string({ unit: character, maxLength: 30 });

test('a person is found by their own name', () => {
  fc.assert(
    fc.property(text, suffix => isMatch({ name: `a${suffix}` }, `a${suffix}`)),
    { seed: 1 },
  );
});

function createItems(people) {
  return people.map(person => ({
    ...person,
    searchKey: buildSearchKey(person),
  }));
}

test('ranks name prefixes, then other name matches, then notes', () => {
  const items = createItems([
    { name: 'Ana', note: 'Works with Lin' },
    { name: 'Bo Lindqvist' },
    { name: 'Cy' },
    { name: '林美' },
    { name: 'Linda' },
  ]);
  expect(rankMatches(items, 'lin').map(item => item.name)).toEqual([
    '林美',
    'Linda',
    'Bo Lindqvist',
    'Ana',
  ]);
});

test('ranking lists exactly the items that the matcher accepts', () => {
  const people = fc.array(fc.record({ name: text, note: text }));
  const shortText = fc.string({ unit: character, maxLength: 3 });
  fc.assert(
    fc.property(people.map(createItems), shortText, (items, query) => {
      const isAccepted = createQueryMatcher(query);
      expect(new Set(rankMatches(items, query))).toEqual(
        new Set(items.filter(item => isAccepted(item.searchKey))),
      );
    }),
    { seed: 1, numRuns: 50 },
  );
});
