import type { Rectangle } from '../../domain/geometry';
import { MAX_IMAGE_MEGAPIXELS, MAX_PHOTO_SIZE } from '../../domain/limits';
import type { Services } from '../../services';
import type { LocalImage, PickResult } from '../../services/images';

export class ImageTooLargeError extends Error {
  constructor({ width, height }: LocalImage) {
    super(
      `Image of ${width}x${height} exceeds ${MAX_IMAGE_MEGAPIXELS} megapixels.`,
    );
  }
}

/** Creates the temporary images of one screen and deletes them together. */
export class ImageWorkspace {
  private uris: string[] = [];
  private isClosed = false;

  constructor(private readonly services: Services) {}

  async pickPhotos(options: { allowMultiple: boolean }): Promise<PickResult> {
    return this.trackPickResult(
      await this.services.photoPicker.pickPhotos(options),
    );
  }

  async takePhoto(): Promise<PickResult> {
    return this.trackPickResult(await this.services.photoPicker.takePhoto());
  }

  /** Rejects with `ImageTooLargeError` before decoding an oversized `image`. */
  async createUprightImage(image: LocalImage): Promise<LocalImage> {
    if (image.width * image.height > MAX_IMAGE_MEGAPIXELS * 1e6) {
      throw new ImageTooLargeError(image);
    }
    return this.trackImage(
      await this.services.imageProcessor.createUprightImage(image.uri),
    );
  }

  /** Copies a photo that the app created, and whose size is therefore bounded. */
  async openStoredPhoto(uri: string): Promise<LocalImage> {
    return this.trackImage(
      await this.services.imageProcessor.createUprightImage(uri),
    );
  }

  async cropImage(
    image: LocalImage,
    area: Rectangle,
    maxSide = MAX_PHOTO_SIZE,
  ): Promise<LocalImage> {
    return this.trackImage(
      await this.services.imageProcessor.cropImage(image, area, maxSide),
    );
  }

  /** Deletes the images created so far. The workspace stays usable. */
  deleteImages(): Promise<void> {
    return this.services.temporaryFiles.deleteFiles(this.uris.splice(0));
  }

  /** Deletes every image, including those that pending calls have yet to create. */
  close(): Promise<void> {
    this.isClosed = true;
    return this.deleteImages();
  }

  private trackPickResult(result: PickResult): PickResult {
    if (result.status === 'picked') {
      result.images.forEach(image => this.trackImage(image));
    }
    return result;
  }

  private trackImage(image: LocalImage): LocalImage {
    this.uris.push(image.uri);
    if (this.isClosed) {
      this.deleteImages();
    }
    return image;
  }
}
