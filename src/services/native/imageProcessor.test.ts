import { listFileUris, resetFileSystem } from '../../../test/native/fileSystem';
import {
  CORRUPT_URI,
  cropBitmap,
  decodeUri,
  encodeBitmap,
  SOURCE_SIZE,
  unreleasedObjects,
} from '../../../test/native/imageManipulator';
import { imageProcessor } from './imageProcessor';

jest.mock('react-native-fs', () => require('../../../test/native/fileSystem'));
jest.mock('expo-image-manipulator', () =>
  require('../../../test/native/imageManipulator'),
);
jest.useFakeTimers();

const image = { uri: 'file:///upright.jpg', ...SOURCE_SIZE };
const area = { x: 100, y: 200, width: 300, height: 300 };

afterEach(() => {
  jest.runAllTimers();
  jest.clearAllMocks();
  resetFileSystem();
});

test('an upright image is a new file at full resolution', async () => {
  const result = await imageProcessor.createUprightImage('file:///photo.heic');
  expect(result).toEqual({ uri: listFileUris()[0], ...SOURCE_SIZE });
});

test('a data URI reaches the decoder unchanged', async () => {
  const uri = 'data:image/jpeg;base64,/9j/4A+Q==';
  await imageProcessor.createUprightImage(uri);
  expect(decodeUri).toHaveBeenCalledWith(uri);
});

test('a corrupt image rejects', async () => {
  await expect(imageProcessor.createUprightImage(CORRUPT_URI)).rejects.toThrow(
    'Could not load the image',
  );
});

test('a crop area is rounded and moved inside the image', async () => {
  const overflowingArea = { x: 3900.4, y: -5, width: 299.6, height: 300.2 };
  await imageProcessor.cropImage(image, overflowingArea, 1024);
  expect(cropBitmap).toHaveBeenCalledWith({
    originX: 3700,
    originY: 0,
    width: 300,
    height: 300,
  });
});

test.each([
  [
    { width: 2048, height: 1024 },
    { width: 1024, height: 512 },
  ],
  [
    { width: 300, height: 300 },
    { width: 300, height: 300 },
  ],
])('a crop of %j limited to 1024 measures %j', async (size, expectedSize) => {
  expect(
    await imageProcessor.cropImage(image, { x: 0, y: 0, ...size }, 1024),
  ).toMatchObject(expectedSize);
});

test('30 concurrent crops of one image decode it once', async () => {
  await Promise.all(
    Array.from({ length: 30 }, () =>
      imageProcessor.cropImage(image, area, 1024),
    ),
  );
  expect(decodeUri).toHaveBeenCalledTimes(1);
});

test('a crop after the release timeout decodes the image again', async () => {
  await imageProcessor.cropImage(image, area, 1024);
  jest.runAllTimers();
  await imageProcessor.cropImage(image, area, 1024);
  expect(decodeUri).toHaveBeenCalledTimes(2);
});

test('only the last decoded image stays in memory', async () => {
  await imageProcessor.createUprightImage('file:///first.jpg');
  await imageProcessor.createUprightImage('file:///second.jpg');
  expect(unreleasedObjects.size).toBe(1);
});

test('every native object is released after a failed save', async () => {
  encodeBitmap.mockImplementationOnce(() => {
    throw new Error('Writing image data to the file has failed');
  });
  await expect(imageProcessor.cropImage(image, area, 1024)).rejects.toThrow();
  jest.runAllTimers();
  expect(unreleasedObjects.size).toBe(0);
});

test('a thumbnail is a base64 JPEG of the given side and quality', async () => {
  expect(await imageProcessor.encodeThumbnail(image.uri, 64, 0.35)).toBe(
    '/9j/4AAQ',
  );
  expect(encodeBitmap).toHaveBeenCalledWith({
    width: 64,
    height: 64,
    format: 'jpeg',
    compress: 0.35,
    base64: true,
  });
});

test('encoding a thumbnail leaves no file', async () => {
  await imageProcessor.encodeThumbnail(image.uri, 64, 0.35);
  expect(listFileUris()).toEqual([]);
});
