import fc from 'fast-check';
import { formatField } from './formatField';

const SEPARATORS = ['\n', '\r', '\r\n', '\v', '\f', '\x85', '\u2028', '\u2029'];

test.each(SEPARATORS)('prefixes the line after separator %j', separator => {
  expect(formatField('Note: ', `one${separator}two`)).toBe(
    'Note: one\n  | two',
  );
});

test('replaces control characters', () => {
  expect(formatField('Note: ', 'a\0b\x1b')).toBe('Note: a\ufffdb\ufffd');
});

test('keeps other text as typed', () => {
  expect(formatField('Note: ', '王\t$& {{x}} <b> 🙂')).toBe(
    'Note: 王\t$& {{x}} <b> 🙂',
  );
});

test('no value produces a blank or unprefixed line', () => {
  const unit = fc.constantFrom(...SEPARATORS, 'Name: Bo', ' ', '\x1e');
  fc.assert(
    fc.property(fc.string({ unit }), value => {
      const [, ...lines] = formatField('Note: ', value).split(
        new RegExp(SEPARATORS.join('|')),
      );
      expect(lines.filter(line => !line.startsWith('  | '))).toEqual([]);
    }),
    { seed: 1 },
  );
});
