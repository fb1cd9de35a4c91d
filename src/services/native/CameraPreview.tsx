import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  type CameraOutput,
  type CameraRef,
} from 'react-native-vision-camera';
import type { ScannerViewProps } from '../qrScanner';

interface Props extends Omit<ScannerViewProps, 'onScan'> {
  scannerOutput: CameraOutput;
}

/** The back camera, feeding `scannerOutput`. A missing camera arrives as `onError`. */
export function CameraPreview({
  scannerOutput,
  isActive,
  isTorchOn,
  onStart,
  onUnavailable,
}: Props): ReactElement {
  const cameraRef = useRef<CameraRef>(null);
  const [isRunning, setIsRunning] = useState(false);

  // The `torchMode` prop would report its failures to `onError`, and CameraX
  // rejects any torch call while the camera is closed or has no flash unit.
  useEffect(() => {
    if (isRunning) {
      cameraRef.current?.controller
        ?.setTorchMode(isTorchOn ? 'on' : 'off')
        .catch(() => undefined);
    }
  }, [isRunning, isTorchOn]);

  return (
    <Camera
      ref={cameraRef}
      device="back"
      isActive={isActive}
      outputs={[scannerOutput]}
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={() => {
        setIsRunning(true);
        onStart({
          hasTorch: cameraRef.current?.controller?.device.hasTorch ?? false,
        });
      }}
      onStopped={() => setIsRunning(false)}
      onError={() => onUnavailable()}
      style={StyleSheet.absoluteFill}
    />
  );
}
