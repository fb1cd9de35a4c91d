import { scoreName } from './scoreName';

test.each([
  ['a job title', 'Oksana Kowal', 'Product Manager'],
  ['a sentence', 'Oksana Kowal', 'Back on Monday'],
  ['a single word', 'Oksana Kowal', 'Lumen'],
  ['a button', 'Oksana', 'Connect'],
  ['a department', '周浩然', '市场部'],
  ['a word without a surname', '周浩然', '运营'],
])('rates a name above %s', (_, name, otherText) => {
  expect(scoreName(name)).toBeGreaterThan(scoreName(otherText));
});

test('does not count a particle as a lower-case word', () => {
  expect(scoreName('Camille van der Berg')).toBe(scoreName('Camille Berg'));
});

test('does not count a compound surname as two characters', () => {
  expect(scoreName('欧阳志明')).toBe(scoreName('王志明'));
});

test.each(['', 'AR', '10:26', '@ana', 'ana@example.org', 'A'.repeat(81)])(
  'rates "%s" as 0',
  text => {
    expect(scoreName(text)).toBe(0);
  },
);
