import { limitSize } from '../../src/domain/geometry';

/**
 * A fake image is `{ width, height, faces?, lines?, isUnreadable? }`. A crop
 * also has `area`, the rectangle that it was cut from, and that `source` image.
 */
export function createFakePhotoPicker(temporaryFiles) {
  const pendingResults = [];
  async function getNextResult() {
    const result = pendingResults.shift() ?? { status: 'cancelled' };
    return Array.isArray(result)
      ? { status: 'picked', images: result.map(temporaryFiles.createFile) }
      : result;
  }
  return {
    pickPhotos: getNextResult,
    takePhoto: getNextResult,
    /** Queues an array of fake images, or a result such as `{ status: 'denied' }`. */
    queueResult: result => pendingResults.push(result),
  };
}

export function createFakeImageProcessor(temporaryFiles, photoStore) {
  function readImage(uri) {
    const image = uri.startsWith('data:')
      ? { width: 96, height: 96 }
      : (temporaryFiles.files.get(uri) ??
        photoStore.photos.get(uri.split('/').pop()));
    if (!image || image.isUnreadable) {
      throw new Error(`Cannot decode ${uri}.`);
    }
    return image;
  }
  return {
    createUprightImage: async uri => temporaryFiles.createFile(readImage(uri)),
    cropImage: async ({ uri }, area, maxSide) =>
      temporaryFiles.createFile({
        ...limitSize(area, maxSide),
        area,
        source: readImage(uri),
      }),
    async encodeThumbnail(uri, side, quality) {
      readImage(uri);
      return 'AAAA'.repeat(Math.round((side * side * quality) / 4));
    },
  };
}
