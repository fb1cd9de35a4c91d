export const PAYLOAD_VERSION = 1;
/** In UTF-8. At error correction level L this is QR version 33. */
export const MAX_PAYLOAD_BYTES = 2048;
export const MAX_CARD_PHOTO_SIDE = 96;

export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}
