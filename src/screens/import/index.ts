import type { StackScreens } from '../../navigation/routes';
import { PhotoImportScreen, ScreenshotImportScreen } from './ImageImport';

export const importScreens: StackScreens = {
  PhotoImport: PhotoImportScreen,
  ScreenshotImport: ScreenshotImportScreen,
};
