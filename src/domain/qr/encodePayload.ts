import { fromUint8Array, toUint8Array } from 'js-base64';
import type { EventInvitation } from '../events/eventFields';
import {
  countUtf8Bytes,
  MAX_CARD_PHOTO_SIDE,
  MAX_PAYLOAD_BYTES,
  PAYLOAD_VERSION,
} from './format';
import { stripJpegMetadata } from './jpeg';
import type { MyCardFields } from './myCardFields';

/** Each side in pixels with its JPEG qualities, in order of preference. */
const PHOTO_STEPS = [
  { side: MAX_CARD_PHOTO_SIDE, qualities: [0.5, 0.35, 0.25] },
  { side: 80, qualities: [0.35, 0.25] },
  { side: 64, qualities: [0.35, 0.2] },
  { side: 48, qualities: [0.35, 0.2, 0.05] },
];

/** `photo` is a base64 JPEG. Without it, a valid card always fits `MAX_PAYLOAD_BYTES`. */
export function encodeCardPayload(
  { name, note }: MyCardFields,
  photo?: string,
): string {
  return JSON.stringify({
    t: 'card',
    v: PAYLOAD_VERSION,
    n: name,
    p: photo,
    o: note,
  });
}

/**
 * Returns the payload with the best photo that fits `MAX_PAYLOAD_BYTES`, or
 * undefined if none does. `encodePhoto` returns a base64 JPEG.
 */
export async function fitCardPayload(
  card: MyCardFields,
  encodePhoto: (side: number, quality: number) => Promise<string>,
): Promise<string | undefined> {
  for (const { side, qualities } of PHOTO_STEPS) {
    for (const quality of qualities) {
      const jpeg = toUint8Array(await encodePhoto(side, quality));
      const photo = fromUint8Array(stripJpegMetadata(jpeg));
      const payload = encodeCardPayload(card, photo);
      if (countUtf8Bytes(payload) <= MAX_PAYLOAD_BYTES) {
        return payload;
      }
    }
  }
  return undefined;
}

export function encodeEventPayload({
  code,
  name,
  date,
}: EventInvitation): string {
  return JSON.stringify({
    t: 'event',
    v: PAYLOAD_VERSION,
    c: code,
    n: name,
    d: date,
  });
}
