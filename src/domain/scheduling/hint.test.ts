import { getHintLetter } from './hint';

test.each([
  ['Ana', 'A'],
  ['E\u0301mile', 'É'],
  ['王芳', '王'],
  ['𠮷田', '𠮷'],
  ['"Bo" Mensah', 'B'],
  ['1066', '1'],
])('the hint for %s is %s', (answer, letter) => {
  expect(getHintLetter(answer)).toBe(letter);
});

test.each(['水', 'K.', '🙂'])(
  '%s has no hint, which would be all of it',
  answer => {
    expect(getHintLetter(answer)).toBeUndefined();
  },
);
