import {
  CachesDirectoryPath,
  createFile,
  createPickerCopy,
  DocumentDirectoryPath,
  listFileUris,
  resetFileSystem,
  TemporaryDirectoryPath,
  unlink,
} from '../../../test/native/fileSystem';
import { temporaryFiles } from './temporaryFiles';

jest.mock('react-native-fs', () => require('../../../test/native/fileSystem'));

beforeEach(resetFileSystem);

function createForeignFiles() {
  return [
    `${DocumentDirectoryPath}/photos/ana.jpg`,
    `${CachesDirectoryPath}/library.jpg`,
    `${TemporaryDirectoryPath.replace(/\/$/, '')}/other.jpg`,
    '/storage/emulated/0/DCIM/original.jpg',
  ].map(createFile);
}

test('deleteFiles deletes the listed copies only', async () => {
  const unlistedUri = createPickerCopy();
  await temporaryFiles.deleteFiles([
    createPickerCopy(),
    createFile(`${CachesDirectoryPath}/ImageManipulator/crop.jpg`),
  ]);
  expect(listFileUris()).toEqual([unlistedUri]);
});

test('deleteFiles ignores files that are not temporary copies', async () => {
  const uris = createForeignFiles();
  await temporaryFiles.deleteFiles([...uris, 'content://contacts/1/photo']);
  expect(listFileUris()).toEqual(uris);
});

test('deleteFiles continues after a failed deletion', async () => {
  const uris = [createPickerCopy(), createPickerCopy()];
  unlink.mockRejectedValueOnce(new Error('File does not exist'));
  await temporaryFiles.deleteFiles(uris);
  expect(listFileUris()).toEqual([uris[0]]);
});

test('deleteAllFiles deletes picker copies, crops, exports and contact thumbnails', async () => {
  createPickerCopy();
  createFile(`${CachesDirectoryPath}/ImageManipulator/crop.jpg`);
  createFile(`${CachesDirectoryPath}/exports/Namewell.txt`);
  createFile(`${CachesDirectoryPath}/rncontacts_42.png`);
  await temporaryFiles.deleteAllFiles();
  expect(listFileUris()).toEqual([]);
});

test('deleteAllFiles keeps every other file', async () => {
  const uris = createForeignFiles();
  await temporaryFiles.deleteAllFiles();
  expect(listFileUris()).toEqual(uris);
});
