import { CachesDirectoryPath, createFile } from './fileSystem';

/**
 * A test double for expo-image-manipulator. Like ImageManipulatorModule.kt, it
 * reports every failure from `renderAsync` and writes a file on each save.
 */
export const SOURCE_SIZE = { width: 4000, height: 3000 };
export const CORRUPT_URI = 'file:///corrupt.jpg';
export const SaveFormat = { JPEG: 'jpeg' };

export const decodeUri = jest.fn();
export const cropBitmap = jest.fn();
export const encodeBitmap = jest.fn();
export const unreleasedObjects = new Set<object>();

function createSharedObject(members) {
  const object = {
    ...members,
    release: () => unreleasedObjects.delete(object),
  };
  unreleasedObjects.add(object);
  return object;
}

function createImageRef({ width, height }) {
  return createSharedObject({
    width,
    height,
    async saveAsync(options) {
      encodeBitmap({ width, height, ...options });
      const fileName = `${crypto.randomUUID()}.jpg`;
      return {
        uri: createFile(`${CachesDirectoryPath}/ImageManipulator/${fileName}`),
        width,
        height,
        base64: options.base64 ? '/9j/4AAQ' : null,
      };
    },
  });
}

function manipulate(source) {
  const isUri = typeof source === 'string';
  if (isUri) {
    decodeUri(source);
  } else if (!unreleasedObjects.has(source)) {
    throw new Error('Cannot use shared object that was already released');
  }
  let size = isUri ? SOURCE_SIZE : source;
  const context = createSharedObject({
    crop(rectangle) {
      cropBitmap(rectangle);
      size = rectangle;
      return context;
    },
    resize(newSize) {
      size = newSize;
      return context;
    },
    async renderAsync() {
      if (source === CORRUPT_URI) {
        throw new Error(`Could not load the image: ${source}`);
      }
      return createImageRef(size);
    },
  });
  return context;
}

export const ImageManipulator = { manipulate };
