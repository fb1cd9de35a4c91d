import type * as FaceApi from '@vladmandic/face-api';
import type { FaceFinder } from '../../../src/services/recognition';
import { loadImage } from '../images';
import { loadScript } from './loadScript';

const PACKAGE_URL = '/packages/@vladmandic/face-api';
const WASM_URL = '/packages/@tensorflow/tfjs-backend-wasm/dist/';
const DETECTOR_OPTIONS = { minConfidence: 0.4, maxResults: 500 };

/** The package's type declarations omit these TensorFlow functions. */
type Library = typeof FaceApi & {
  tf: {
    setWasmPaths(prefix: string): void;
    setBackend(name: string): Promise<boolean>;
  };
};

let libraryPromise: Promise<Library> | undefined;

/** Loads the detector only, never a recognition network. */
async function loadLibrary(): Promise<Library> {
  const library = await loadScript<Library>(
    `${PACKAGE_URL}/dist/face-api.js`,
    'faceapi',
  );
  library.tf.setWasmPaths(WASM_URL);
  await library.tf.setBackend('wasm');
  await library.nets.ssdMobilenetv1.loadFromUri(`${PACKAGE_URL}/model`);
  return library;
}

export const faceFinder: FaceFinder = {
  async findFaces({ uri }) {
    libraryPromise ??= loadLibrary();
    const library = await libraryPromise;
    const detections = await library.detectAllFaces(
      await loadImage(uri),
      new library.SsdMobilenetv1Options(DETECTOR_OPTIONS),
    );
    return detections.map(({ box: { x, y, width, height } }) => ({
      x,
      y,
      width,
      height,
    }));
  },
};
