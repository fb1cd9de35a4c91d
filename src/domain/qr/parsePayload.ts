import { toUint8Array } from 'js-base64';
import * as z from 'zod/mini';
import { isWellFormedEventCode, normalizeEventCode } from '../events/eventCode';
import { eventFieldsSchema, type EventInvitation } from '../events/eventFields';
import {
  MAX_CARD_PHOTO_SIDE,
  MAX_PAYLOAD_BYTES,
  PAYLOAD_VERSION,
} from './format';
import { readJpegSize } from './jpeg';
import { myCardFieldsSchema, type MyCardFields } from './myCardFields';

export interface ScannedCard extends MyCardFields {
  /** A base64 JPEG whose sides are at most `MAX_CARD_PHOTO_SIDE`. */
  photo?: string;
  /** True if the payload held a corrupt or oversized photo. */
  isPhotoDropped: boolean;
}

export type QrPayload =
  | { type: 'card'; card: ScannedCard }
  | { type: 'event'; invitation: EventInvitation }
  | { type: 'unsupportedVersion' }
  | { type: 'invalid' };

const newerPayloadSchema = z.object({
  t: z.enum(['card', 'event']),
  v: z.int().check(z.gt(PAYLOAD_VERSION)),
});

const payloadSchema = z.discriminatedUnion('t', [
  z.object({
    t: z.literal('card'),
    v: z.literal(PAYLOAD_VERSION),
    n: myCardFieldsSchema.shape.name,
    p: z.optional(z.unknown()),
    o: z.nullish(myCardFieldsSchema.shape.note),
  }),
  z.object({
    t: z.literal('event'),
    v: z.literal(PAYLOAD_VERSION),
    c: z
      .string()
      .check(z.overwrite(normalizeEventCode), z.refine(isWellFormedEventCode)),
    n: eventFieldsSchema.shape.name,
    d: eventFieldsSchema.shape.date,
  }),
]);

const base64Schema = z
  .string()
  .check(z.maxLength(MAX_PAYLOAD_BYTES, { abort: true }), z.base64());

function parsePhoto(value: unknown): string | undefined {
  const photo = base64Schema.safeParse(value).data;
  const size = photo && readJpegSize(toUint8Array(photo));
  return size && Math.max(size.width, size.height) <= MAX_CARD_PHOTO_SIDE
    ? photo
    : undefined;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Classifies the `text` of any QR code. It never throws, and ignores unknown fields. */
export function parseQrPayload(text: string): QrPayload {
  const json = parseJson(text);
  if (newerPayloadSchema.safeParse(json).success) {
    return { type: 'unsupportedVersion' };
  }
  const payload = payloadSchema.safeParse(json).data;
  if (!payload) {
    return { type: 'invalid' };
  }
  if (payload.t === 'event') {
    return {
      type: 'event',
      invitation: { code: payload.c, name: payload.n, date: payload.d },
    };
  }
  const photo = parsePhoto(payload.p);
  return {
    type: 'card',
    card: {
      name: payload.n,
      note: payload.o ?? '',
      photo,
      isPhotoDropped: Boolean(payload.p) && photo === undefined,
    },
  };
}
