import type { QrScanner } from '../../src/services/qrScanner';
import { createPreviewPermission } from '../conditions';

export const qrScanner: QrScanner = {
  ...createPreviewPermission('camera'),
  ScannerView: () => null,
};
