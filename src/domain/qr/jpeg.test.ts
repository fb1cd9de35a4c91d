import fc from 'fast-check';
import {
  createFrameSegment,
  createJpeg,
  createSegment,
  JPEG_MARKERS,
} from '../../../test/jpeg';
import { readJpegSize, stripJpegMetadata } from './jpeg';

test('reads the width and height from the frame header', () => {
  expect(readJpegSize(createJpeg({ width: 4000, height: 300 }))).toEqual({
    width: 4000,
    height: 300,
  });
});

test('a thumbnail inside an EXIF segment does not hide the real size', () => {
  const exif = createSegment(JPEG_MARKERS.exif, createJpeg({ width: 16 }));
  const jpeg = createJpeg({ width: 9000, extraSegments: [exif] });
  expect(readJpegSize(jpeg).width).toBe(9000);
});

test.each([
  ['two frame headers', { extraSegments: [createFrameSegment(16, 16)] }],
  ['a height of zero', { height: 0 }],
  ['an unsupported frame type', { extraSegments: [createSegment(0xc3, [8])] }],
  ['a segment length of zero', { extraSegments: [[0xff, 0xe1, 0, 0]] }],
])('a file with %s has no size', (_, options) => {
  expect(readJpegSize(createJpeg(options))).toBeUndefined();
});

test('no truncated file has a size', () => {
  const jpeg = createJpeg();
  for (let length = 0; length < jpeg.length; length += 1) {
    expect(readJpegSize(jpeg.subarray(0, length))).toBeUndefined();
  }
});

test('stripping removes EXIF, ICC and comment segments and nothing else', () => {
  const table = createSegment(0xdb, [1, 2, 3]);
  const metadataSegment = fc
    .tuple(
      fc.constantFrom(JPEG_MARKERS.exif, JPEG_MARKERS.icc, 0xed, 0xfe),
      fc.uint8Array(),
    )
    .map(([marker, content]) => createSegment(marker, content));
  fc.assert(
    fc.property(fc.array(metadataSegment), metadata => {
      const jpeg = createJpeg({
        extraSegments: [...metadata, table, ...metadata],
      });
      expect(stripJpegMetadata(jpeg)).toEqual(
        createJpeg({ extraSegments: [table] }),
      );
    }),
    { seed: 1 },
  );
});
