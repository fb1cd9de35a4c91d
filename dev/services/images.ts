import { fromUint8Array } from 'js-base64';
import {
  fitRectangle,
  limitSize,
  type Rectangle,
  type Size,
} from '../../src/domain/geometry';
import type {
  ImageProcessor,
  LocalImage,
  PhotoPicker,
  PickResult,
} from '../../src/services/images';
import { conditions, waitForLatency } from '../conditions';
import { createTemporaryUri } from './storage';

const JPEG_QUALITY = 0.9;

/** The browser applies EXIF rotation while decoding. */
export async function loadImage(uri: string): Promise<HTMLImageElement> {
  const image = new Image();
  image.src = uri;
  await image.decode();
  return image;
}

function encodeJpeg(
  image: HTMLImageElement,
  area: Rectangle,
  { width, height }: Size,
  quality: number,
): Promise<Blob> {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d')!;
  context.imageSmoothingQuality = 'high';
  context.drawImage(
    image,
    area.x,
    area.y,
    area.width,
    area.height,
    0,
    0,
    width,
    height,
  );
  return canvas.convertToBlob({ type: 'image/jpeg', quality });
}

function getFullArea({ width, height }: Size): Rectangle {
  return { x: 0, y: 0, width, height };
}

async function createImage(
  image: HTMLImageElement,
  area: Rectangle,
  maxSide: number,
): Promise<LocalImage> {
  await waitForLatency();
  const size = limitSize(area, maxSide);
  return {
    uri: createTemporaryUri(await encodeJpeg(image, area, size, JPEG_QUALITY)),
    ...size,
  };
}

export const imageProcessor: ImageProcessor = {
  async createUprightImage(uri) {
    const image = await loadImage(uri);
    return createImage(image, getFullArea(image), Infinity);
  },
  async cropImage(image, area, maxSide) {
    return createImage(
      await loadImage(image.uri),
      fitRectangle(area, image),
      maxSide,
    );
  },
  async encodeThumbnail(uri, side, quality) {
    const image = await loadImage(uri);
    const blob = await encodeJpeg(
      image,
      getFullArea(image),
      { width: side, height: side },
      quality,
    );
    return fromUint8Array(new Uint8Array(await blob.arrayBuffer()));
  },
};

/** Opens the browser's file dialog. Cancelling gives no files. */
export function chooseImageFiles(allowMultiple: boolean): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  input.multiple = allowMultiple;
  return new Promise(resolve => {
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

/** Like the phone's picker, it reports an unreadable image with a size of zero. */
async function describeFile(file: File): Promise<LocalImage> {
  const uri = createTemporaryUri(file);
  const { width, height } = await loadImage(uri).catch(() => ({
    width: 0,
    height: 0,
  }));
  return { uri, width, height };
}

async function pickFiles(allowMultiple: boolean): Promise<PickResult> {
  const images = await Promise.all(
    (await chooseImageFiles(allowMultiple)).map(describeFile),
  );
  return images.length > 0
    ? { status: 'picked', images }
    : { status: 'cancelled' };
}

export const photoPicker: PhotoPicker = {
  pickPhotos: ({ allowMultiple }) => pickFiles(allowMultiple),
  async takePhoto() {
    const { isCameraMissing, arePermissionsDenied } = conditions.getState();
    if (isCameraMissing) {
      return { status: 'unavailable' };
    }
    return arePermissionsDenied ? { status: 'denied' } : pickFiles(false);
  },
};
