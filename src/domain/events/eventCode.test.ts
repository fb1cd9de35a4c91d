import fc from 'fast-check';
import {
  createEventCode,
  findEventCodeIssue,
  normalizeEventCode,
} from './eventCode';

test('a generated code has 8 characters and no 0, O, 1 or I', () => {
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 16, maxLength: 16 }), bytes => {
      expect(createEventCode(bytes)).toMatch(/^[A-HJ-NP-Z2-9]{8}$/);
    }),
    { seed: 1 },
  );
});

test.each([
  'k7q2m9xa',
  ' K7Q2 M9XA\n',
  'K7Q2-M9XA',
  'k7q2–m9xa',
  'Ｋ７ｑ２－Ｍ９\u3000ＸＡ',
])('%j normalises to K7Q2M9XA', text => {
  expect(normalizeEventCode(text)).toBe('K7Q2M9XA');
});

test.each([
  ['K7Q2M9XA', undefined],
  ['', 'wrongLength'],
  ['K7Q2M9XAB', 'wrongLength'],
  ['K7Q2M9X王', 'wrongLength'],
  ['K7O2M9XA', 'ambiguousCharacter'],
])('the issue of %j is %s', (code, expected) => {
  expect(findEventCodeIssue(code)).toBe(expected);
});
