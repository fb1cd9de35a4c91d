import * as database from 'idb-keyval';
import type {
  KeyValueStore,
  PhotoStore,
  TemporaryFiles,
} from '../../src/services/storage';
import { conditions, waitForLatency } from '../conditions';

const recordDatabase = database.createStore('namewell-records', 'records');
const photoDatabase = database.createStore('namewell-photos', 'photos');

export const keyValueStore: KeyValueStore = {
  getAllKeys: () => database.keys<string>(recordDatabase),
  async getMany(keys) {
    await waitForLatency();
    if (conditions.getState().shouldFailReads) {
      throw new Error('Simulated read failure.');
    }
    const values = await database.getMany<string>(keys, recordDatabase);
    return Object.fromEntries(
      keys.map((key, index) => [key, values[index] ?? null]),
    );
  },
  async setMany(entries) {
    if (conditions.getState().shouldFailNextWrite) {
      conditions.setState({ shouldFailNextWrite: false });
      throw new Error('Simulated write failure.');
    }
    await database.setMany(Object.entries(entries), recordDatabase);
  },
  removeMany: keys => database.delMany(keys, recordDatabase),
};

export async function createPhotoStore(): Promise<PhotoStore> {
  const blobs = new Map(await database.entries<string, Blob>(photoDatabase));
  const uris = new Map<string, string>();
  return {
    async savePhoto(sourceUri, fileName) {
      const blob = await (await fetch(sourceUri)).blob();
      await database.set(fileName, blob, photoDatabase);
      blobs.set(fileName, blob);
    },
    async deletePhoto(fileName) {
      await database.del(fileName, photoDatabase);
      blobs.delete(fileName);
    },
    listPhotos: async () => [...blobs.keys()],
    getPhotoUri(fileName) {
      const uri =
        uris.get(fileName) ??
        URL.createObjectURL(blobs.get(fileName) ?? new Blob());
      uris.set(fileName, uri);
      return uri;
    },
  };
}

const temporaryUris = new Set<string>();

export function createTemporaryUri(blob: Blob): string {
  const uri = URL.createObjectURL(blob);
  temporaryUris.add(uri);
  return uri;
}

export const temporaryFiles: TemporaryFiles = {
  async deleteFiles(uris) {
    uris.filter(uri => temporaryUris.delete(uri)).forEach(URL.revokeObjectURL);
  },
  deleteAllFiles: () => temporaryFiles.deleteFiles([...temporaryUris]),
};

export async function clearDatabases(): Promise<void> {
  await Promise.all([
    database.clear(recordDatabase),
    database.clear(photoDatabase),
  ]);
}
