import type * as FaceApi from '@vladmandic/face-api';
import type { Rectangle, Size } from '../../../src/domain/geometry';
import { isSameObject } from '../../../src/domain/import/rectangles';
import type { FaceFinder } from '../../../src/services/recognition';
import { loadImage } from '../images';
import { loadScript } from './loadScript';

const PACKAGE_URL = '/packages/@vladmandic/face-api';
const WASM_URL = '/packages/@tensorflow/tfjs-backend-wasm/dist/';
const DETECTOR_OPTIONS = { minConfidence: 0.5, maxResults: 500 };
const WINDOW_STEP_SHARE = 0.8;

interface Detection {
  score: number;
  box: Rectangle;
}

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

/** The network scales its input to 512 pixels, so small faces need closer views. */
function listWindows({ width, height }: Size): Rectangle[] {
  const side = Math.ceil(Math.min(width, height, Math.max(width, height) / 2));
  function listOffsets(length: number): number[] {
    const stepCount = Math.ceil((length - side) / (side * WINDOW_STEP_SHARE));
    return Array.from({ length: stepCount + 1 }, (_, index) =>
      Math.round((index * (length - side)) / Math.max(stepCount, 1)),
    );
  }
  const windows = listOffsets(height).flatMap(y =>
    listOffsets(width).map(x => ({ x, y, width: side, height: side })),
  );
  return [...windows, { x: 0, y: 0, width, height }];
}

async function detectInWindow(
  library: Library,
  image: HTMLImageElement,
  window: Rectangle,
): Promise<Detection[]> {
  const canvas = library.createCanvas(window);
  canvas.getContext('2d')!.drawImage(image, -window.x, -window.y);
  const detections = await library.detectAllFaces(
    canvas,
    new library.SsdMobilenetv1Options(DETECTOR_OPTIONS),
  );
  // The network's boxes are narrow, while the phone's detector returns squares.
  return detections.map(({ box, score }) => {
    const side = Math.sqrt(box.area);
    const x = window.x + box.x + (box.width - side) / 2;
    const y = window.y + box.y + (box.height - side) / 2;
    return { score, box: { x, y, width: side, height: side } };
  });
}

export const faceFinder: FaceFinder = {
  async findFaces({ uri }) {
    libraryPromise ??= loadLibrary();
    const library = await libraryPromise;
    const image = await loadImage(uri);
    const detections: Detection[] = [];
    for (const window of listWindows(image)) {
      detections.push(...(await detectInWindow(library, image, window)));
    }
    const faces: Rectangle[] = [];
    for (const { box } of detections.sort((a, b) => b.score - a.score)) {
      if (!faces.some(face => isSameObject(face, box))) {
        faces.push(box);
      }
    }
    return faces;
  },
};
