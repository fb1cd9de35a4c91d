import { VisionCamera } from 'react-native-vision-camera';
import type { QrScanner } from '../qrScanner';
import { ScannerView } from './ScannerView';

const PERMISSION_STATUSES = {
  'not-determined': 'undetermined',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
} as const;

export const qrScanner: QrScanner = {
  // After one refusal, Android still reports `not-determined`.
  getPermissionStatus: async () =>
    PERMISSION_STATUSES[VisionCamera.cameraPermissionStatus],
  requestPermission: async () =>
    (await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied',
  ScannerView,
};
