import fc from 'fast-check';
import { maskNames } from './maskNames';

test.each([
  ['Amara Okonjo', 'Amara Okonjo from design', '••• from design'],
  ['Amara Okonjo', "Dr OKONJO's lab", "Dr •••'s lab"],
  ['Amara Okonjo', 'amaraokonjo@example.org', '•••@example.org'],
  ['Søren Müller', 'Soren, or Mr Muller', '•••, or Mr •••'],
  ['Anne-Marie O’Brien', "Marie, Ms O'Brien", '•••, Ms •••'],
  ['Benjamin', 'Goes by Ben', 'Goes by •••'],
  ['Ana', 'Ａｎａ cycles', '••• cycles'],
  ['Ana (HR) *', 'Ana (HR)', '••• (•••)'],
  ['김민수', '김민수는 디자이너', '••• 디자이너'],
])('for the name %s, "%s" becomes "%s"', (name, text, expectedText) => {
  expect(maskNames(text, { name })).toBe(expectedText);
});

test.each([
  ['張曉明是設計師', '•••是設計師'],
  ['张老师', '•••老师'],
  ['大家叫他晓明', '大家叫他•••'],
  ['同事Simon很高', '同事•••很高'],
  ['Zhāng Xiǎomíng in sales', '••• in sales'],
  ['ask zhangxiaoming', 'ask •••'],
])('for 张晓明 (Simon), "%s" becomes "%s"', (text, expectedText) => {
  const names = { name: '张晓明', altName: 'Simon', pinyin: 'zhang xiao ming' };
  expect(maskNames(text, names)).toBe(expectedText);
});

test.each([
  ['Ana', 'Analyst who likes bananas'],
  ['John A Smith', 'Has a dog'],
  ['Andrew', 'Tall and quiet'],
])('for the name %s, "%s" is unchanged', (name, text) => {
  expect(maskNames(text, { name })).toBe(text);
});

test('no word of the name remains in any surrounding text', () => {
  const anyWords = fc.array(fc.stringMatching(/^[A-Z][a-z]{1,9}$/), {
    minLength: 1,
    maxLength: 4,
  });
  fc.assert(
    fc.property(anyWords, fc.string(), (words, text) => {
      const note = words.join(` ${text} `);
      const remainingWords = maskNames(note, { name: words.join(' ') }).split(
        /[^A-Za-z]/,
      );
      expect(remainingWords.filter(word => words.includes(word))).toEqual([]);
    }),
    { seed: 1 },
  );
});
