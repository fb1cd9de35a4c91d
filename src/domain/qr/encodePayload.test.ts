import {
  createJpegBase64,
  createSegment,
  JPEG_MARKERS,
} from '../../../test/jpeg';
import {
  countUtf8Bytes,
  encodeCardPayload,
  encodeEventPayload,
  fitCardPayload,
} from '.';

const CARD = { name: 'Mei Lin', note: 'Design team' };

test("a card has exactly the specification's fields", () => {
  const myCard = { ...CARD, photoFileName: 'me.jpg', includePhotoInCode: true };
  expect(encodeCardPayload(myCard, 'AAAA')).toBe(
    '{"t":"card","v":1,"n":"Mei Lin","p":"AAAA","o":"Design team"}',
  );
});

test("an event has exactly the specification's fields", () => {
  const event = {
    id: 'e1',
    code: 'K7Q2M9XA',
    name: 'Spring Offsite',
    date: '2025-04-12',
  };
  expect(encodeEventPayload(event)).toBe(
    '{"t":"event","v":1,"c":"K7Q2M9XA","n":"Spring Offsite","d":"2025-04-12"}',
  );
});

test('the longest possible card fits without a photo', () => {
  // JSON escapes a control character to six bytes, the most of any code point.
  const card = { name: '\u0001'.repeat(80), note: '\u0001'.repeat(140) };
  expect(countUtf8Bytes(encodeCardPayload(card))).toBeLessThanOrEqual(2048);
});

test('the photo steps down from 96 px to the first side that fits', async () => {
  const encodePhoto = jest.fn(async side =>
    createJpegBase64({ width: side, scanByteCount: side * 20 }),
  );
  const payload = await fitCardPayload(CARD, encodePhoto);
  expect(encodePhoto.mock.calls[0][0]).toBe(96);
  expect(JSON.parse(payload).p).toBe(
    createJpegBase64({ width: 64, scanByteCount: 1280 }),
  );
});

test('the limit is 2,048 UTF-8 bytes, inclusive', async () => {
  const photo = createJpegBase64({ scanByteCount: 1400 });
  const card = { name: '林美玲', note: '' };
  const spareByteCount =
    2048 - Buffer.byteLength(encodeCardPayload(card, photo));
  const fitNote = length =>
    fitCardPayload({ ...card, note: 'a'.repeat(length) }, async () => photo);
  expect(await fitNote(spareByteCount)).toBeDefined();
  expect(await fitNote(spareByteCount + 1)).toBeUndefined();
});

test("an encoder's ICC profile does not count against the limit", async () => {
  const extraSegments = [createSegment(JPEG_MARKERS.icc, Array(3000).fill(0))];
  const payload = await fitCardPayload(CARD, async () =>
    createJpegBase64({ extraSegments }),
  );
  expect(JSON.parse(payload).p).toBe(createJpegBase64());
});
