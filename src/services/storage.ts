export interface KeyValueStore {
  getAllKeys(): Promise<string[]>;
  /** An absent key maps to null. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all of `entries` or, when it rejects, none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface PhotoStore {
  /** Copies the image at `sourceUri` into the photo directory. */
  savePhoto(sourceUri: string, fileName: string): Promise<void>;
  deletePhoto(fileName: string): Promise<void>;
  listPhotos(): Promise<string[]>;
  getPhotoUri(fileName: string): string;
}

/** The app's own temporary copies. Neither method touches any other file. */
export interface TemporaryFiles {
  /** Never rejects; `deleteAllFiles` removes what is left at the next launch. */
  deleteFiles(uris: readonly string[]): Promise<void>;
  deleteAllFiles(): Promise<void>;
}
