import { Platform } from 'react-native';
import {
  CachesDirectoryPath,
  readDir,
  TemporaryDirectoryPath,
  unlink,
} from 'react-native-fs';
import type { TemporaryFiles } from '../storage';

/** The files of `directory` whose names match `namePattern`, or all of them. */
export interface FileGroup {
  directory: string;
  namePattern?: RegExp;
}

/** On Android the temporary directory is the cache, which libraries share. */
export const PICKER_COPIES: FileGroup = {
  directory: TemporaryDirectoryPath,
  namePattern:
    Platform.OS === 'ios'
      ? /^[0-9A-F-]{36}\.(jpg|png|gif)$/
      : /^rn_image_picker_lib_temp_/,
};
const PROCESSED_IMAGES: FileGroup = {
  directory: `${CachesDirectoryPath}/ImageManipulator`,
};
export const EXPORTS: FileGroup = {
  directory: `${CachesDirectoryPath}/exports`,
};
/** On iOS, react-native-contacts writes one for each contact with a photo. */
export const CONTACT_THUMBNAILS: FileGroup = {
  directory: CachesDirectoryPath,
  namePattern: /^rncontacts_/,
};

/** Identifies a copy: iOS spells one directory with and without `/private`. */
export function getFileName(uri: string): string {
  return uri.slice(uri.lastIndexOf('/') + 1);
}

/** Never rejects: the next launch deletes whatever this fails to delete. */
export async function deleteFileGroups(
  groups: readonly FileGroup[],
  shouldDelete: (fileName: string) => boolean = () => true,
): Promise<void> {
  await Promise.allSettled(
    groups.map(async ({ directory, namePattern }) => {
      const files = (await readDir(directory)).filter(
        ({ name }) => (namePattern?.test(name) ?? true) && shouldDelete(name),
      );
      await Promise.allSettled(files.map(file => unlink(file.path)));
    }),
  );
}

export const temporaryFiles: TemporaryFiles = {
  deleteFiles(uris) {
    const fileNames = new Set(uris.map(getFileName));
    return deleteFileGroups([PICKER_COPIES, PROCESSED_IMAGES], fileName =>
      fileNames.has(fileName),
    );
  },
  deleteAllFiles: () =>
    deleteFileGroups([
      PICKER_COPIES,
      PROCESSED_IMAGES,
      EXPORTS,
      CONTACT_THUMBNAILS,
    ]),
};
