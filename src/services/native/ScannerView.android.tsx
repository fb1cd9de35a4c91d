import type { ReactElement } from 'react';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type { ScannerViewProps } from '../qrScanner';
import { CameraPreview } from './CameraPreview';

/** A new array would recreate the output and reconfigure the camera. */
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

/** Scans with ML Kit, whose package is linked on Android only. */
export function ScannerView({
  onScan,
  ...cameraProps
}: ScannerViewProps): ReactElement {
  const scannerOutput = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    // The default of 1280x720 is too coarse for a card with a photo.
    outputResolution: 'full',
    onBarcodeScanned(barcodes) {
      for (const { rawValue } of barcodes) {
        if (rawValue) {
          onScan(rawValue);
        }
      }
    },
    // An error concerns one frame; the next frame is analysed as usual.
    onError: () => undefined,
  });
  return <CameraPreview scannerOutput={scannerOutput} {...cameraProps} />;
}
