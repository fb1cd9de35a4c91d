import FaceDetection from '@react-native-ml-kit/face-detection';
import type { FaceFinder } from '../recognition';
import { convertFrame } from './mlKitFrame';

/** A share of the image width. The default of 0.1 misses group shots and avatars. */
const MIN_FACE_SIZE = 0.02;

export const faceFinder: FaceFinder = {
  async findFaces({ uri }) {
    const faces = await FaceDetection.detect(uri, {
      performanceMode: 'accurate',
      minFaceSize: MIN_FACE_SIZE,
      landmarkMode: 'none',
      contourMode: 'none',
      classificationMode: 'none',
      trackingEnabled: false,
    });
    return faces.map(face => convertFrame(face.frame));
  },
};
