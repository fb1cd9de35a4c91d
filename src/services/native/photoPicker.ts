import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { LocalImage, PhotoPicker, PickResult } from '../images';
import { deleteFileGroups, getFileName, PICKER_COPIES } from './temporaryFiles';

const CAMERA_PERMISSION =
  Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

const UNLIMITED_SELECTION = 0;

/** The duration of iOS's sheet dismissal. */
const DISMISSAL_DURATION_MS = 500;

/** The copies that callers have received, and are responsible for deleting. */
const returnedFileNames = new Set<string>();

/** An unreadable image keeps its index, with a size of 0; Android reports -1. */
function convertAsset({ uri = '', width = 0, height = 0 }: Asset): LocalImage {
  return { uri, width: Math.max(0, width), height: Math.max(0, height) };
}

/** The library resolves, rather than rejects, on errors and cancellation. */
function convertResponse(response: ImagePickerResponse): PickResult {
  if (response.errorCode) {
    const isUnavailable = response.errorCode === 'camera_unavailable';
    return { status: isUnavailable ? 'unavailable' : 'failed' };
  }
  return response.assets?.length
    ? { status: 'picked', images: response.assets.map(convertAsset) }
    : { status: 'cancelled' };
}

/**
 * Deletes the copies that `response` omits, which still carry GPS data. Android
 * copies each picked image twice, and a failed multi-selection reports none.
 */
async function completePick(
  response: ImagePickerResponse,
): Promise<PickResult> {
  const result = convertResponse(response);
  if (result.status === 'picked') {
    result.images.forEach(({ uri }) => returnedFileNames.add(getFileName(uri)));
  }
  await deleteFileGroups(
    [PICKER_COPIES],
    fileName => !returnedFileNames.has(fileName),
  );
  return result;
}

/**
 * On iOS the library reports a selection without awaiting the picker's
 * dismissal, during which the crop modal could not be presented.
 */
async function waitForDismissal(): Promise<void> {
  if (Platform.OS === 'ios') {
    await new Promise<void>(resolve =>
      setTimeout(resolve, DISMISSAL_DURATION_MS),
    );
  }
}

export const photoPicker: PhotoPicker = {
  async pickPhotos({ allowMultiple }) {
    // No maximum size: it would shrink a long screenshot until it is unreadable.
    const result = await completePick(
      await launchImageLibrary({
        mediaType: 'photo',
        selectionLimit: allowMultiple ? UNLIMITED_SELECTION : 1,
        assetRepresentationMode: 'compatible',
      }),
    );
    if (!allowMultiple && result.status === 'picked') {
      await waitForDismissal();
    }
    return result;
  },
  async takePhoto() {
    // `launchCamera` requests nothing: Android fails and iOS shows a black view.
    const permission = await request(CAMERA_PERMISSION);
    if (permission !== RESULTS.GRANTED) {
      const isUnavailable = permission === RESULTS.UNAVAILABLE;
      return { status: isUnavailable ? 'unavailable' : 'denied' };
    }
    return completePick(
      await launchCamera({
        mediaType: 'photo',
        presentationStyle: 'fullScreen',
      }),
    );
  },
};
