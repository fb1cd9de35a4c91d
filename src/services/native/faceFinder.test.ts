import { NativeModules } from 'react-native';

// The library reads its native module on import.
const detect = jest.fn();
NativeModules.FaceDetection = { detect };
const { faceFinder } = require('./faceFinder');

const image = { uri: 'file:///cache/upright.jpg', width: 800, height: 600 };

test('only the rectangle of a face leaves the adapter', async () => {
  detect.mockResolvedValue([
    {
      frame: { left: -4, top: 20, width: 90, height: 96 },
      rotationX: 1.5,
      rotationY: -12,
      rotationZ: 3,
    },
  ]);
  expect(await faceFinder.findFaces(image)).toEqual([
    { x: -4, y: 20, width: 90, height: 96 },
  ]);
});

test('detection looks for small faces and computes no facial features', async () => {
  detect.mockResolvedValue([]);
  await faceFinder.findFaces(image);
  expect(detect).toHaveBeenLastCalledWith(image.uri, {
    performanceMode: 'accurate',
    minFaceSize: 0.02,
    landmarkMode: 'none',
    contourMode: 'none',
    classificationMode: 'none',
    trackingEnabled: false,
  });
});

test('a native failure rejects', async () => {
  detect.mockRejectedValue(new Error('Face detection failed'));
  await expect(faceFinder.findFaces(image)).rejects.toThrow(
    'Face detection failed',
  );
});
