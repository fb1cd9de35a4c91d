import { mkdir, writeFile } from 'react-native-fs';
import Share from 'react-native-share';
import { fileSharer } from './fileSharer';

jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  mkdir: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

beforeEach(() => {
  [mkdir, writeFile, Share.open].forEach(mock => mock.mockReset());
});

function readWrittenText() {
  const [, contents, encoding] = writeFile.mock.lastCall;
  return Buffer.from(contents, encoding).toString('utf8');
}

test('writes the text as UTF-8', async () => {
  await fileSharer.shareTextFile('a.txt', 'Zoë 王芳 🙂');
  expect(readWrittenText()).toBe('Zoë 王芳 🙂');
});

test('writes an unpaired surrogate as a replacement character', async () => {
  await fileSharer.shareTextFile('a.txt', 'Ana \ud83d');
  expect(readWrittenText()).toBe('Ana \ufffd');
});

test('shares the file from the export directory of the cache', async () => {
  await fileSharer.shareTextFile('a.txt', 'Ana');
  expect(Share.open.mock.lastCall[0]).toMatchObject({
    url: 'file:///cache/exports/a.txt',
    type: 'text/plain',
  });
});

test('resolves when the share sheet is cancelled', async () => {
  Share.open.mockImplementation(async ({ failOnCancel = true }) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return { dismissedAction: true, success: false, message: 'CANCELED' };
  });
  await expect(
    fileSharer.shareTextFile('a.txt', 'Ana'),
  ).resolves.toBeUndefined();
});

test('rejects without sharing when the write fails', async () => {
  writeFile.mockRejectedValue(new Error('ENOSPC'));
  await expect(fileSharer.shareTextFile('a.txt', 'Ana')).rejects.toThrow();
  expect(Share.open).not.toHaveBeenCalled();
});
