import type { Size } from '../geometry';

const MARKER_PREFIX = 0xff;
const START_OF_IMAGE = 0xffd8;
const END_OF_IMAGE = 0xffd9;
const START_OF_SCAN = 0xda;
const MARKER_BYTE_COUNT = 2;

/** Baseline, extended and progressive frame headers. */
const FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
/** Huffman and quantisation tables, restart interval, and the JFIF and Adobe colour hints. */
const DECODING_MARKERS = [0xc4, 0xdb, 0xdd, 0xe0, 0xee];

const FRAME_HEIGHT_OFFSET = 5;
const FRAME_WIDTH_OFFSET = 7;

interface Segment {
  marker: number;
  /** Includes the marker and the length field. */
  bytes: Uint8Array;
}

interface Jpeg {
  headerSegments: Segment[];
  /** From the first scan header to the end of the file. */
  scanBytes: Uint8Array;
}

/** Reads a big-endian value; bytes past the end read as zero. */
function readUint16(bytes: Uint8Array, offset: number): number {
  return (bytes[offset] ?? 0) * 256 + (bytes[offset + 1] ?? 0);
}

/** A comment, or an application segment such as EXIF or an ICC profile. */
function isMetadata(marker: number): boolean {
  const isApplicationSegment = marker >= 0xe0 && marker <= 0xef;
  return (
    marker === 0xfe ||
    (isApplicationSegment && !DECODING_MARKERS.includes(marker))
  );
}

function isKnownMarker(marker: number): boolean {
  return (
    FRAME_MARKERS.includes(marker) ||
    DECODING_MARKERS.includes(marker) ||
    isMetadata(marker)
  );
}

/** Returns undefined for a truncated file, or one with an unknown header segment. */
function parseJpeg(bytes: Uint8Array): Jpeg | undefined {
  if (
    readUint16(bytes, 0) !== START_OF_IMAGE ||
    readUint16(bytes, bytes.length - MARKER_BYTE_COUNT) !== END_OF_IMAGE
  ) {
    return undefined;
  }
  const headerSegments: Segment[] = [];
  let offset = MARKER_BYTE_COUNT;
  while (bytes[offset] === MARKER_PREFIX) {
    const marker = bytes[offset + 1] ?? 0;
    if (marker === START_OF_SCAN) {
      return { headerSegments, scanBytes: bytes.subarray(offset) };
    }
    if (!isKnownMarker(marker)) {
      return undefined;
    }
    const lengthOffset = offset + MARKER_BYTE_COUNT;
    const endOffset = lengthOffset + readUint16(bytes, lengthOffset);
    headerSegments.push({ marker, bytes: bytes.subarray(offset, endOffset) });
    offset = endOffset;
  }
  return undefined;
}

/** Reads the size without decoding. Returns undefined unless `bytes` is a whole JPEG. */
export function readJpegSize(bytes: Uint8Array): Size | undefined {
  const [frame, secondFrame] =
    parseJpeg(bytes)?.headerSegments.filter(({ marker }) =>
      FRAME_MARKERS.includes(marker),
    ) ?? [];
  if (!frame || secondFrame) {
    return undefined;
  }
  const width = readUint16(frame.bytes, FRAME_WIDTH_OFFSET);
  const height = readUint16(frame.bytes, FRAME_HEIGHT_OFFSET);
  return width > 0 && height > 0 ? { width, height } : undefined;
}

/** Removes EXIF, ICC and comment segments. Input that is not a JPEG is returned as is. */
export function stripJpegMetadata(bytes: Uint8Array): Uint8Array {
  const jpeg = parseJpeg(bytes);
  if (!jpeg) {
    return bytes;
  }
  const parts = [
    bytes.subarray(0, MARKER_BYTE_COUNT),
    ...jpeg.headerSegments
      .filter(({ marker }) => !isMetadata(marker))
      .map(segment => segment.bytes),
    jpeg.scanBytes,
  ];
  return Uint8Array.from(parts.flatMap(part => Array.from(part)));
}
