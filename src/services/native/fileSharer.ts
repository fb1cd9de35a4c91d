import { encode } from 'js-base64';
import { CachesDirectoryPath, mkdir, writeFile } from 'react-native-fs';
import Share from 'react-native-share';
import type { FileSharer } from '../fileSharer';

/** Android shares only from the cache. `temporaryFiles` empties this at launch. */
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;

export const fileSharer: FileSharer = {
  async shareTextFile(fileName, text) {
    const path = `${EXPORT_DIRECTORY}/${fileName}`;
    await mkdir(EXPORT_DIRECTORY);
    // The UTF-8 encoder of react-native-fs throws on an unpaired surrogate.
    await writeFile(path, encode(text), 'base64');
    await Share.open({
      url: `file://${path}`,
      type: 'text/plain',
      failOnCancel: false,
    });
  },
};
