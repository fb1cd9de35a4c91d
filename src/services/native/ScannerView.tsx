import type { ReactElement } from 'react';
import {
  isScannedCode,
  useObjectOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';
import type { ScannerViewProps } from '../qrScanner';
import { CameraPreview } from './CameraPreview';

/** A new array would recreate the output and reconfigure the camera. */
const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

/** Scans with AVFoundation. Android has its own version of this file. */
export function ScannerView({
  onScan,
  ...cameraProps
}: ScannerViewProps): ReactElement {
  const scannerOutput = useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned(objects) {
      for (const object of objects) {
        if (isScannedCode(object) && object.value) {
          onScan(object.value);
        }
      }
    },
  });
  return <CameraPreview scannerOutput={scannerOutput} {...cameraProps} />;
}
