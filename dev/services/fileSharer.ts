import type { FileSharer } from '../../src/services/fileSharer';
import { createTemporaryUri } from './storage';

/** Downloads the file in place of the share sheet. */
export const fileSharer: FileSharer = {
  async shareTextFile(fileName, text) {
    const link = document.createElement('a');
    link.href = createTemporaryUri(new Blob([text], { type: 'text/plain' }));
    link.download = fileName;
    link.click();
  },
};
