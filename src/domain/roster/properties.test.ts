import fc from 'fast-check';
import { suggestRosterRows } from '.';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../limits';

const OPTIONS = { seed: 3, numRuns: 150 };

const text = fc.oneof(
  fc.constantFrom(
    'Ana Ross',
    'Kowal, Oksana',
    'Tariq',
    '王 芳',
    '浩然',
    '周浩然',
    'AR',
    'Name',
    '1. Tom Lam',
    'Long name '.repeat(70),
  ),
  fc.string(),
  fc.string({ unit: 'binary' }),
);

function createInput(position, extent) {
  const box = fc.record({
    x: position,
    y: position,
    width: extent,
    height: extent,
  });
  return fc.record({
    width: fc.constant(400),
    height: fc.constant(400),
    faces: fc.array(box, { maxLength: 12, size: 'max' }),
    lines: fc.array(fc.record({ text, box }), { maxLength: 30, size: 'max' }),
  });
}

const validInput = createInput(fc.nat(399), fc.integer({ min: 1, max: 120 }));
const anyNumber = fc.oneof(
  fc.double(),
  fc.nat(100),
  fc.nat(100),
  fc.constantFrom(NaN, Infinity, 0, -1, 1e-300),
);

test('never throws, whatever the coordinates and text', () => {
  fc.assert(
    fc.property(createInput(anyNumber, anyNumber), input => {
      expect(() => suggestRosterRows(input)).not.toThrow();
    }),
    OPTIONS,
  );
});

test('puts every face in exactly one row', () => {
  fc.assert(
    fc.property(validInput, input => {
      const faceIndexes = suggestRosterRows(input).flatMap(
        row => row.faceIndex ?? [],
      );
      expect(faceIndexes.sort((a, b) => a - b)).toEqual([
        ...input.faces.keys(),
      ]);
    }),
    OPTIONS,
  );
});

test('returns no row that lacks both a name and a face', () => {
  fc.assert(
    fc.property(validInput, input => {
      expect(suggestRosterRows(input)).not.toContainEqual(
        expect.objectContaining({ name: '', faceIndex: null }),
      );
    }),
    OPTIONS,
  );
});

test('keeps names and notes within their limits', () => {
  fc.assert(
    fc.property(validInput, input => {
      for (const { name, note = '' } of suggestRosterRows(input)) {
        expect(name.length).toBeLessThanOrEqual(MAX_NAME_LENGTH);
        expect(note.length).toBeLessThanOrEqual(MAX_NOTE_LENGTH);
      }
    }),
    OPTIONS,
  );
});

test('does not modify its input', () => {
  fc.assert(
    fc.property(validInput, input => {
      const serialised = JSON.stringify(input);
      suggestRosterRows(input);
      expect(JSON.stringify(input)).toBe(serialised);
    }),
    OPTIONS,
  );
});
