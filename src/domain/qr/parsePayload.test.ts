import fc from 'fast-check';
import { fromUint8Array } from 'js-base64';
import { createJpeg, createJpegBase64 } from '../../../test/jpeg';
import { createEventCode } from '../events/eventCode';
import {
  encodeCardPayload,
  encodeEventPayload,
  myCardFieldsSchema,
  parseQrPayload,
} from '.';

const CARD = { t: 'card', v: 1, n: 'Mei Lin', o: 'Design team' };
const EVENT = {
  t: 'event',
  v: 1,
  c: 'K7Q2M9XA',
  n: 'Spring Offsite',
  d: '2025-04-12',
};

const validCard = fc
  .record({
    name: fc.string({ unit: 'binary', maxLength: 80, size: 'max' }),
    note: fc.string({ unit: 'binary', maxLength: 140, size: 'max' }),
  })
  .map(fields => myCardFieldsSchema.safeParse(fields).data)
  .filter(Boolean);

function parseFields(fields) {
  return parseQrPayload(JSON.stringify(fields));
}

test('every valid card survives a round trip', () => {
  const photo = fc.option(
    fc.integer({ min: 1, max: 96 }).map(width => createJpegBase64({ width })),
    { nil: undefined },
  );
  fc.assert(
    fc.property(validCard, photo, (card, base64) => {
      expect(parseQrPayload(encodeCardPayload(card, base64))).toEqual({
        type: 'card',
        card: { ...card, photo: base64, isPhotoDropped: false },
      });
    }),
    { seed: 1 },
  );
});

test('every valid event survives a round trip', () => {
  const validInvitation = fc.record({
    code: fc.uint8Array({ minLength: 8 }).map(createEventCode),
    name: validCard.map(card => card.name),
    date: fc
      .date({
        min: new Date(0),
        max: new Date('2100-01-01'),
        noInvalidDate: true,
      })
      .map(time => time.toISOString().slice(0, 10)),
  });
  fc.assert(
    fc.property(validInvitation, invitation => {
      expect(parseQrPayload(encodeEventPayload(invitation))).toEqual({
        type: 'event',
        invitation,
      });
    }),
    { seed: 1 },
  );
});

test('arbitrary text and JSON are invalid', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.json()), text => {
      expect(parseQrPayload(text)).toEqual({ type: 'invalid' });
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('an arbitrary value in any field never throws', () => {
  const key = fc.constantFrom('t', 'v', 'n', 'p', 'o', 'c', 'd');
  fc.assert(
    fc.property(
      fc.constantFrom(CARD, EVENT),
      key,
      fc.jsonValue(),
      (payload, name, value) => {
        expect(() => parseFields({ ...payload, [name]: value })).not.toThrow();
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test('a photo with any byte changed still gives the card', () => {
  const byteIndex = fc.nat(createJpeg().length - 1);
  fc.assert(
    fc.property(byteIndex, fc.nat(255), (index, value) => {
      const jpeg = createJpeg();
      jpeg[index] = value;
      expect(parseFields({ ...CARD, p: fromUint8Array(jpeg) }).card.name).toBe(
        'Mei Lin',
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});

test.each([
  ['not base64', 'not a photo!'],
  ['not a JPEG', 'iVBORw0KGgoAAAANSUhEUg=='],
  ['not a string', { uri: 'photo.jpg' }],
  ['truncated', createJpegBase64().slice(0, 80)],
  ['97 px wide', createJpegBase64({ width: 97, height: 96 })],
  ['65,535 px high', createJpegBase64({ height: 65535 })],
  ['larger than a payload', createJpegBase64({ scanByteCount: 2048 })],
])('a photo that is %s is dropped and the name kept', (_, p) => {
  expect(parseFields({ ...CARD, p }).card).toEqual({
    name: 'Mei Lin',
    note: 'Design team',
    isPhotoDropped: true,
  });
});

test('a card without a note has an empty one', () => {
  expect(parseFields({ ...CARD, o: undefined }).card.note).toBe('');
});

test('unknown fields are ignored', () => {
  expect(parseFields({ ...CARD, people: ['Ana'] })).toEqual(parseFields(CARD));
});

test.each(['card', 'event'])('version 2 of a %s is unsupported', t => {
  expect(parseFields({ t, v: 2 })).toEqual({ type: 'unsupportedVersion' });
});

test.each([
  ["another app's versioned JSON", { t: 'ticket', v: 2 }],
  ['version 0', { ...CARD, v: 0 }],
  ['a version given as text', { ...CARD, v: '1' }],
  ['a blank name', { ...CARD, n: '  ' }],
  ['a name of 81 characters', { ...CARD, n: '王'.repeat(81) }],
  ['a note of 141 characters', { ...CARD, o: 'a'.repeat(141) }],
  ['a code of 7 characters', { ...EVENT, c: 'K7Q2M9X' }],
  ['a date that does not exist', { ...EVENT, d: '2025-02-30' }],
])('%s is invalid', (_, fields) => {
  expect(parseFields(fields)).toEqual({ type: 'invalid' });
});
