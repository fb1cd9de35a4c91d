import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import {
  createPickerCopy,
  listFileUris,
  resetFileSystem,
} from '../../../test/native/fileSystem';
import { photoPicker } from './photoPicker';

jest.mock('react-native-fs', () => require('../../../test/native/fileSystem'));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
  resetFileSystem();
});

afterEach(() => jest.useRealTimers());

function createAsset(size = { width: 4032, height: 3024 }) {
  return { uri: createPickerCopy(), type: 'image/jpg', fileSize: 1, ...size };
}

function pickPhotos(response, allowMultiple = true) {
  jest.mocked(launchImageLibrary).mockResolvedValue(response);
  return photoPicker.pickPhotos({ allowMultiple });
}

function takePhoto(permission, response = {}) {
  jest.mocked(request).mockResolvedValue(permission);
  jest.mocked(launchCamera).mockResolvedValue(response);
  return photoPicker.takePhoto();
}

test('a picked asset becomes a URI and a size', async () => {
  const asset = createAsset();
  expect(await pickPhotos({ assets: [asset] })).toEqual({
    status: 'picked',
    images: [{ uri: asset.uri, width: 4032, height: 3024 }],
  });
});

test.each([
  [true, 0],
  [false, 1],
])(
  'allowMultiple %s picks at full size with selectionLimit %d',
  async (allowMultiple, selectionLimit) => {
    await pickPhotos({ didCancel: true }, allowMultiple);
    expect(launchImageLibrary).toHaveBeenCalledWith({
      mediaType: 'photo',
      selectionLimit,
      assetRepresentationMode: 'compatible',
    });
  },
);

test('a single selection awaits the dismissal of the picker on iOS only', async () => {
  jest.useFakeTimers();
  const onResolved = jest.fn();
  pickPhotos({ assets: [createAsset()] }, false).then(onResolved);
  await jest.advanceTimersByTimeAsync(0);
  expect(onResolved).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
  await jest.runAllTimersAsync();
  expect(onResolved).toHaveBeenCalledTimes(1);
});

test('the library picker requests no permission', async () => {
  await pickPhotos({ assets: [createAsset()] });
  expect(request).not.toHaveBeenCalled();
});

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ assets: [] }, 'cancelled'],
  [{ errorCode: 'others', errorMessage: 'Unsupported file type' }, 'failed'],
])('the response %j has status %s', async (response, status) => {
  expect(await pickPhotos(response)).toEqual({ status });
});

test.each([0, -1])(
  'an unreadable image of size %d keeps its index with size 0',
  async side => {
    const assets = [createAsset({ width: side, height: side }), createAsset()];
    expect(await pickPhotos({ assets })).toMatchObject({
      images: [{ width: 0, height: 0 }, { width: 4032 }],
    });
  },
);

test('a copy that the response omits is deleted', async () => {
  const asset = createAsset();
  createPickerCopy();
  await pickPhotos({ assets: [asset] });
  expect(listFileUris()).toEqual([asset.uri]);
});

test('a failed multi-selection leaves no copy', async () => {
  createPickerCopy();
  await pickPhotos({ errorCode: 'others' });
  expect(listFileUris()).toEqual([]);
});

test('a later pick keeps the images of an earlier one', async () => {
  const asset = createAsset();
  await pickPhotos({ assets: [asset] });
  await pickPhotos({ didCancel: true });
  expect(listFileUris()).toEqual([asset.uri]);
});

test("takePhoto requests the platform's camera permission", async () => {
  await takePhoto('denied');
  expect(request).toHaveBeenCalledWith(`${Platform.OS}.permission.CAMERA`);
});

test('takePhoto returns the photo once permission is granted', async () => {
  const asset = createAsset();
  expect(await takePhoto('granted', { assets: [asset] })).toMatchObject({
    images: [{ uri: asset.uri }],
  });
});

test.each([
  ['denied', 'denied'],
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
])(
  'permission %s gives status %s without opening the camera',
  async (permission, status) => {
    expect(await takePhoto(permission)).toEqual({ status });
    expect(launchCamera).not.toHaveBeenCalled();
  },
);

test('a device without a camera has status unavailable', async () => {
  expect(
    await takePhoto('granted', { errorCode: 'camera_unavailable' }),
  ).toEqual({ status: 'unavailable' });
});
