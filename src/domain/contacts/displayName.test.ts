import fc from 'fast-check';
import { formatDisplayName } from './displayName';

test.each([
  [{ familyName: '王', givenName: '芳' }, '王芳'],
  [{ familyName: '歐陽', givenName: '娜娜' }, '歐陽娜娜'],
  [{ familyName: '王', middleName: '小', givenName: '明' }, '王小明'],
  [{ familyName: '𠮷田', givenName: 'さくら' }, '𠮷田さくら'],
  [{ familyName: '김', givenName: '민준' }, '김민준'],
  [{ familyName: ' 王\u3000', givenName: '芳 ' }, '王芳'],
])('East Asian parts %j give %s, family name first', (parts, expected) => {
  expect(formatDisplayName(parts)).toBe(expected);
});

test.each([
  [{ givenName: 'Ana', middleName: 'M.', familyName: 'Silva' }, 'Ana M. Silva'],
  [{ givenName: 'Fiona', familyName: '王' }, 'Fiona 王'],
  [{ givenName: null, middleName: '', familyName: 'Okonjo' }, 'Okonjo'],
  [{ givenName: ' Mary  Jo ' }, 'Mary Jo'],
])('other parts %j give %s, given name first', (parts, expected) => {
  expect(formatDisplayName(parts)).toBe(expected);
});

test('blank parts give an empty name', () => {
  expect(formatDisplayName({ givenName: ' ', familyName: null })).toBe('');
});

test('no visible character is lost or added', () => {
  const part = fc.string({ unit: fc.constantFrom('王', '芳', 'a', 'É', ' ') });
  const sortCharacters = text => [...text.replaceAll(' ', '')].sort();
  fc.assert(
    fc.property(
      fc.record({ givenName: part, middleName: part, familyName: part }),
      parts => {
        expect(sortCharacters(formatDisplayName(parts))).toEqual(
          sortCharacters(Object.values(parts).join('')),
        );
      },
    ),
    { seed: 1 },
  );
});
