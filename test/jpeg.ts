import { fromUint8Array } from 'js-base64';

export const JPEG_MARKERS = { frame: 0xc0, exif: 0xe1, icc: 0xe2, scan: 0xda };

export function createSegment(marker, content) {
  const length = content.length + 2;
  return [0xff, marker, Math.floor(length / 256), length % 256, ...content];
}

export function createFrameSegment(width, height) {
  const size = [height, width].flatMap(side => [
    Math.floor(side / 256),
    side % 256,
  ]);
  return createSegment(JPEG_MARKERS.frame, [8, ...size, 1, 1, 0x11, 0]);
}

/** Returns a file with a JPEG's structure and filler for its scan data. */
export function createJpeg({
  width = 96,
  height = width,
  scanByteCount = 100,
  extraSegments = [],
} = {}) {
  return Uint8Array.from([
    ...[0xff, 0xd8],
    ...extraSegments.flat(),
    ...createFrameSegment(width, height),
    ...createSegment(JPEG_MARKERS.scan, [1, 1, 0, 0, 63, 0]),
    ...Array(scanByteCount).fill(0x55),
    ...[0xff, 0xd9],
  ]);
}

export function createJpegBase64(options) {
  return fromUint8Array(createJpeg(options));
}
