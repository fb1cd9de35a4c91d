export function createFakeKeyValueStore() {
  const rows = new Map();
  let writeGate;
  let shouldFailNextWrite = false;
  return {
    rows,
    getAllKeys: async () => [...rows.keys()],
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, rows.get(key) ?? null])),
    async setMany(entries) {
      await writeGate;
      if (shouldFailNextWrite) {
        shouldFailNextWrite = false;
        throw new Error('Simulated write failure.');
      }
      Object.entries(entries).forEach(([key, value]) => rows.set(key, value));
    },
    async removeMany(keys) {
      keys.forEach(key => rows.delete(key));
    },
    failNextWrite() {
      shouldFailNextWrite = true;
    },
    /** Blocks writes until the returned function is called. */
    blockWrites() {
      let releaseWrites;
      writeGate = new Promise(resolve => {
        releaseWrites = resolve;
      });
      return releaseWrites;
    },
  };
}

/** `files` maps each temporary URI to a description of its image. */
export function createFakeTemporaryFiles() {
  const files = new Map();
  let fileCount = 0;
  return {
    files,
    createFile(image) {
      fileCount += 1;
      const uri = `file:///cache/${fileCount}.jpg`;
      files.set(uri, image);
      return { uri, width: image.width, height: image.height };
    },
    async deleteFiles(uris) {
      uris.forEach(uri => files.delete(uri));
    },
    deleteAllFiles: async () => files.clear(),
  };
}

/** `photos` maps each file name to a description of its image. */
export function createFakePhotoStore(temporaryFiles) {
  const photoStore = {
    photos: new Map(),
    directory: 'file:///documents/photos',
    async savePhoto(sourceUri, fileName) {
      if (!temporaryFiles.files.has(sourceUri)) {
        throw new Error(`No temporary file at ${sourceUri}.`);
      }
      photoStore.photos.set(fileName, temporaryFiles.files.get(sourceUri));
    },
    async deletePhoto(fileName) {
      photoStore.photos.delete(fileName);
    },
    listPhotos: async () => [...photoStore.photos.keys()],
    getPhotoUri: fileName => `${photoStore.directory}/${fileName}`,
  };
  return photoStore;
}
