import { getInitials } from './initials';

test.each([
  ['Ana', 'A'],
  ['camille van Doorn', 'CD'],
  ['王芳 Fiona Wang', '王'],
  ['Sam Lee (host)', 'SL'],
  ['😀 Bo', '😀B'],
])('%s gives %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
