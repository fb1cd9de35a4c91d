import { Mutex } from 'async-mutex';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
  type ImageResult,
  type SaveOptions,
} from 'expo-image-manipulator';
import { fitRectangle, limitSize } from '../../domain/geometry';
import type { ImageProcessor, LocalImage } from '../images';
import { temporaryFiles } from './temporaryFiles';

const JPEG_QUALITY = 0.9;
const DECODED_IMAGE_TIMEOUT_MS = 2000;

/** Android samples only four pixels when scaling, so larger steps would alias. */
const THUMBNAIL_SCALE_STEPS = [8, 4, 2, 1];

type Edit = (context: ImageManipulatorContext) => void;

/** One full-resolution bitmap at a time: a 48-megapixel photo takes 192 MB. */
const mutex = new Mutex();
let lastDecoded: { uri: string; image: ImageRef } | undefined;
let releaseTimer: ReturnType<typeof setTimeout> | undefined;

async function renderImage(
  source: string | ImageRef,
  edit?: Edit,
): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    edit?.(context);
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

function releaseDecodedImage(): void {
  lastDecoded?.image.release();
  lastDecoded = undefined;
}

/** Decoding applies EXIF rotation. Consecutive edits of `uri` decode it once. */
async function decodeImage(uri: string): Promise<ImageRef> {
  if (lastDecoded?.uri !== uri) {
    releaseDecodedImage();
    lastDecoded = { uri, image: await renderImage(uri) };
  }
  return lastDecoded.image;
}

/** Encodes from pixels, so the result has none of the source's metadata. */
function saveJpeg(
  uri: string,
  options: SaveOptions,
  edit?: Edit,
): Promise<ImageResult> {
  return mutex.runExclusive(async () => {
    clearTimeout(releaseTimer);
    let image: ImageRef | undefined;
    try {
      image = await renderImage(await decodeImage(uri), edit);
      return await image.saveAsync({ format: SaveFormat.JPEG, ...options });
    } finally {
      image?.release();
      releaseTimer = setTimeout(releaseDecodedImage, DECODED_IMAGE_TIMEOUT_MS);
    }
  });
}

async function createImage(
  sourceUri: string,
  edit?: Edit,
): Promise<LocalImage> {
  const options = { compress: JPEG_QUALITY };
  const { uri, width, height } = await saveJpeg(sourceUri, options, edit);
  return { uri, width, height };
}

export const imageProcessor: ImageProcessor = {
  createUprightImage: uri => createImage(uri),
  cropImage(image, area, maxSide) {
    // The library's bounds check ignores the sum of origin and size.
    const { x, y, ...size } = fitRectangle(area, image);
    return createImage(image.uri, context =>
      context
        .crop({ originX: x, originY: y, ...size })
        .resize(limitSize(size, maxSide)),
    );
  },
  async encodeThumbnail(uri, side, quality) {
    const result = await saveJpeg(
      uri,
      { compress: quality, base64: true },
      context =>
        THUMBNAIL_SCALE_STEPS.forEach(scale =>
          context.resize({ width: side * scale, height: side * scale }),
        ),
    );
    // `saveAsync` writes a file even when it returns base64.
    await temporaryFiles.deleteFiles([result.uri]);
    return result.base64!;
  },
};
