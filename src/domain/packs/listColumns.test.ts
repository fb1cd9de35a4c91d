import { suggestColumns } from './listColumns';
import { parseList } from './parseList';

test.each([
  ['Peru,Lima', { prompt: 0, answer: 1 }],
  ['Answer,Question\nLima,Peru', { prompt: 1, answer: 0 }],
  ['序号\t国家\t首都\n1\t秘鲁\t利马', { prompt: 1, answer: 2 }],
  ['中文,英文\n猫,cat', { prompt: 0, answer: 1 }],
])('the list %j suggests the columns %j', (text, expected) => {
  expect(suggestColumns(parseList(text).tables[0])).toEqual(expected);
});
