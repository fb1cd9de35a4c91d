import { Platform } from 'react-native';

/**
 * A test double for react-native-fs, with the paths and rejections of
 * RNFSManager.m and RNFSManager.java.
 */
const isIos = Platform.OS === 'ios';
const CONTAINER = isIos
  ? '/var/mobile/Containers/Data/Application/0A1B'
  : '/data/user/0/app.namewell';

export const DocumentDirectoryPath = `${CONTAINER}/${isIos ? 'Documents' : 'files'}`;
export const CachesDirectoryPath = `${CONTAINER}/${isIos ? 'Library/Caches' : 'cache'}`;
export const TemporaryDirectoryPath = isIos
  ? `/private${CONTAINER}/tmp/`
  : CachesDirectoryPath;

const files = new Set<string>();
const directories = new Set<string>();

/** On iOS, `/var` is a symbolic link to `/private/var`. */
function resolvePath(path: string) {
  return path.replace(/^(file:\/\/)?(\/private)?/, '').replace(/\/$/, '');
}

function getParent(path: string) {
  return path.slice(0, path.lastIndexOf('/'));
}

function assertExists(paths: Set<string>, path: string) {
  if (!paths.has(resolvePath(path))) {
    throw new Error(`ENOENT: no such file or directory, open '${path}'`);
  }
}

export const mkdir = jest.fn(async (path: string) => {
  directories.add(resolvePath(path));
});

export const unlink = jest.fn(async (path: string) => {
  assertExists(files, path);
  files.delete(resolvePath(path));
});

export async function copyFile(source: string, destination: string) {
  assertExists(files, source);
  assertExists(directories, getParent(destination));
  files.add(resolvePath(destination));
}

export async function readDir(directory: string) {
  assertExists(directories, directory);
  return [...files]
    .filter(path => getParent(path) === resolvePath(directory))
    .map(path => ({ path, name: path.slice(getParent(path).length + 1) }));
}

export async function readdir(directory: string) {
  return (await readDir(directory)).map(file => file.name);
}

/** Creates a file and its directory, and returns the file's URI. */
export function createFile(path: string) {
  files.add(resolvePath(path));
  directories.add(getParent(resolvePath(path)));
  return `file://${encodeURI(resolvePath(path))}`;
}

/** Creates a file where react-native-image-picker would, under its name format. */
export function createPickerCopy() {
  const id = crypto.randomUUID();
  return createFile(
    isIos
      ? `${TemporaryDirectoryPath}${id.toUpperCase()}.jpg`
      : `${TemporaryDirectoryPath}/rn_image_picker_lib_temp_${id}.jpg`,
  );
}

export function listFileUris() {
  return [...files].map(path => `file://${encodeURI(path)}`);
}

export function resetFileSystem() {
  files.clear();
  directories.clear();
}
