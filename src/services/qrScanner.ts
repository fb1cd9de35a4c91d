import type { ComponentType } from 'react';
import type { PermissionStatus, Unsubscribe } from './device';

export interface ScannerViewProps {
  isActive: boolean;
  isTorchOn: boolean;
  /** Called for every frame in which a code is decoded. */
  onScan(text: string): void;
  /** Called each time the camera starts. */
  onStart(camera: { hasTorch: boolean }): void;
  /** Called when the device has no usable camera. */
  onUnavailable(): void;
}

export interface QrScanner {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  ScannerView: ComponentType<ScannerViewProps>;
}

export interface ScreenWakeLock {
  /** Keeps the screen on until the returned function is called. */
  acquireLock(): Unsubscribe;
}
