import {
  CachesDirectoryPath,
  createFile,
  DocumentDirectoryPath,
  listFileUris,
  mkdir,
  resetFileSystem,
} from '../../../test/native/fileSystem';
import { photoStore } from './photoStore';

jest.mock('react-native-fs', () => require('../../../test/native/fileSystem'));

beforeEach(resetFileSystem);

function createSource(name = 'crop.jpg') {
  return createFile(`${CachesDirectoryPath}/ImageManipulator/${name}`);
}

test('a fresh installation lists no photos', async () => {
  expect(await photoStore.listPhotos()).toEqual([]);
});

test('a saved photo exists at its URI beside the source', async () => {
  const sourceUri = createSource();
  await photoStore.savePhoto(sourceUri, 'ana.jpg');
  expect(listFileUris()).toEqual([
    sourceUri,
    photoStore.getPhotoUri('ana.jpg'),
  ]);
});

test('a percent-encoded source URI is copied', async () => {
  await photoStore.savePhoto(createSource('王 芳.jpg'), 'ana.jpg');
  expect(await photoStore.listPhotos()).toEqual(['ana.jpg']);
});

test('the photo directory is excluded from iCloud backup', async () => {
  await photoStore.savePhoto(createSource(), 'ana.jpg');
  expect(mkdir).toHaveBeenLastCalledWith(`${DocumentDirectoryPath}/photos`, {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('saving a missing source rejects', async () => {
  await expect(
    photoStore.savePhoto('file:///missing.jpg', 'ana.jpg'),
  ).rejects.toThrow('ENOENT');
});

test('deleting a photo keeps the others', async () => {
  await photoStore.savePhoto(createSource(), 'ana.jpg');
  await photoStore.savePhoto(createSource(), 'ben.jpg');
  await photoStore.deletePhoto('ana.jpg');
  expect(await photoStore.listPhotos()).toEqual(['ben.jpg']);
});
