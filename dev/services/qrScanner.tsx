import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { Button } from '../../src/components/ui';
import type { QrScanner, ScannerViewProps } from '../../src/services/qrScanner';
import { conditions, createPreviewPermission } from '../conditions';
import { chooseImageFiles } from './images';

prepareZXingModule({
  overrides: {
    locateFile: (fileName: string) =>
      `/packages/zxing-wasm/dist/reader/${fileName}`,
  },
});

/** Decodes the QR codes in an image file instead of camera frames. */
function ScannerView({
  isActive,
  isTorchOn,
  onScan,
  onStart,
  onUnavailable,
}: ScannerViewProps): ReactElement {
  const isCameraMissing = useStore(conditions, state => state.isCameraMissing);
  const startCamera = useEffectEvent(() =>
    isCameraMissing ? onUnavailable() : onStart({ hasTorch: true }),
  );
  useEffect(() => {
    startCamera();
  }, [isCameraMissing]);

  async function scanImageFile() {
    for (const file of await chooseImageFiles(false)) {
      const barcodes = await readBarcodes(file, { formats: ['QRCode'] });
      barcodes.forEach(({ text }) => onScan(text));
    }
  }

  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        {
          alignItems: 'center',
          justifyContent: 'center',
          backgroundColor: isTorchOn ? '#4B5568' : '#1D283A',
        },
      ]}
    >
      <Button
        variant="inverse"
        label="Choose QR image"
        isDisabled={!isActive}
        onPress={scanImageFile}
      />
    </View>
  );
}

export const qrScanner: QrScanner = {
  ...createPreviewPermission('camera'),
  ScannerView,
};
