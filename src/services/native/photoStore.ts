import {
  copyFile,
  DocumentDirectoryPath,
  mkdir,
  readdir,
  unlink,
} from 'react-native-fs';
import type { PhotoStore } from '../storage';

/** The iOS container path changes between updates, so records never hold it. */
const PHOTO_DIRECTORY = `${DocumentDirectoryPath}/photos`;

function getPhotoPath(fileName: string): string {
  return `${PHOTO_DIRECTORY}/${fileName}`;
}

/** Android ignores the option and reads the manifest's backup rules instead. */
function ensurePhotoDirectory(): Promise<void> {
  return mkdir(PHOTO_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
}

export const photoStore: PhotoStore = {
  async savePhoto(sourceUri, fileName) {
    await ensurePhotoDirectory();
    // react-native-fs strips `file://` but does not decode the path.
    await copyFile(decodeURI(sourceUri), getPhotoPath(fileName));
  },
  deletePhoto: fileName => unlink(getPhotoPath(fileName)),
  async listPhotos() {
    await ensurePhotoDirectory();
    return readdir(PHOTO_DIRECTORY);
  },
  getPhotoUri: fileName => `file://${encodeURI(getPhotoPath(fileName))}`,
};
