import type { Rectangle, Size } from '../domain/geometry';

export interface LocalImage extends Size {
  uri: string;
}

export type PickResult =
  | { status: 'picked'; images: LocalImage[] }
  | { status: 'cancelled' | 'denied' | 'unavailable' | 'failed' };

/** Picked images are temporary copies that may carry EXIF rotation and GPS data. */
export interface PhotoPicker {
  pickPhotos(options: { allowMultiple: boolean }): Promise<PickResult>;
  takePhoto(): Promise<PickResult>;
}

/**
 * Each returned image is a new temporary JPEG without metadata. Every method
 * rejects if its input cannot be decoded.
 */
export interface ImageProcessor {
  /** Applies EXIF rotation at full resolution. `uri` may be a data URI. */
  createUprightImage(uri: string): Promise<LocalImage>;
  /** Cuts `area` from an upright `image`, then limits both sides to `maxSide`. */
  cropImage(
    image: LocalImage,
    area: Rectangle,
    maxSide: number,
  ): Promise<LocalImage>;
  /** Returns a square image as a base64 JPEG of `side` pixels; `quality` is 0 to 1. */
  encodeThumbnail(uri: string, side: number, quality: number): Promise<string>;
}
