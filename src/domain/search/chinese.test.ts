import { getNamePinyin } from './chinese';

test.each([
  ['曾志偉', 'zeng zhi wei'],
  ['單雄', 'shan xiong'],
  ['區家麟', 'ou jia lin'],
  ['樂嘉', 'yue jia'],
  ['尉遲琳', 'yu chi lin'],
  ['王 乐', 'wang le'],
  ['王乾', 'wang qian'],
  ['吕丽', 'lü li'],
  ['Howard Li 李浩然', 'li hao ran'],
  ['吳佩珊(行銷)', 'wu pei shan'],
  ['Kevin（張家豪）', 'zhang jia hao'],
  ['Ana', ''],
])('the pinyin of %s is "%s"', (name, expected) => {
  expect(getNamePinyin(name)).toBe(expected);
});

test('Latin names and queries load neither dictionary', () => {
  const loadDictionary = jest.fn();
  jest.resetModules();
  jest.doMock('pinyin-pro', loadDictionary);
  jest.doMock('opencc-js/t2cn', loadDictionary);
  const search = require('.');
  search.getNamePinyin('Zoë Müller');
  search.createQueryMatcher('zoë')(
    search.buildSearchKey({ name: 'Zoë Müller' }),
  );
  expect(loadDictionary).not.toHaveBeenCalled();
});
