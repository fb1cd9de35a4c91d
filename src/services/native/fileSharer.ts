import { encode } from 'js-base64';
import { mkdir, writeFile } from 'react-native-fs';
import Share from 'react-native-share';
import type { FileSharer } from '../fileSharer';
import { EXPORTS } from './temporaryFiles';

export const fileSharer: FileSharer = {
  async shareTextFile(fileName, text) {
    const path = `${EXPORTS.directory}/${fileName}`;
    await mkdir(EXPORTS.directory);
    // The UTF-8 encoder of react-native-fs throws on an unpaired surrogate.
    await writeFile(path, encode(text), 'base64');
    await Share.open({
      url: `file://${path}`,
      type: 'text/plain',
      failOnCancel: false,
    });
  },
};
