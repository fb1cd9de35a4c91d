import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';
import { qrScanner } from './qrScanner';

const mockController = { device: { hasTorch: true }, setTorchMode: jest.fn() };

// Each output hook returns its options, so a test can call their callbacks.
jest.mock('react-native-vision-camera', () => {
  const { createElement, useImperativeHandle } = require('react');
  return {
    VisionCamera: { requestCameraPermission: jest.fn() },
    isScannedCode: object => 'value' in object,
    useObjectOutput: options => options,
    Camera: function Camera({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ controller: mockController }));
      return createElement('Camera', { testID: 'camera', ...props });
    },
  };
});
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: options => options,
}));

beforeEach(() => {
  mockController.setTorchMode.mockReset().mockResolvedValue();
});

function renderScanner(overrides) {
  const props = {
    isActive: true,
    isTorchOn: false,
    onScan: jest.fn(),
    onStart: jest.fn(),
    onUnavailable: jest.fn(),
    ...overrides,
  };
  render(<qrScanner.ScannerView {...props} />);
  return { props, camera: screen.getByTestId('camera') };
}

/** Emits `ScannedCode` objects on iOS and `Barcode` objects on Android. */
function emitFrame(camera, values) {
  const [output] = camera.props.outputs;
  if (Platform.OS === 'ios') {
    output.onObjectsScanned(values.map(value => ({ type: 'qr', value })));
  } else {
    output.onBarcodeScanned(values.map(rawValue => ({ rawValue })));
  }
}

test.each([
  ['not-determined', 'undetermined'],
  ['authorized', 'granted'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
])('permission status %s maps to %s', async (status, expected) => {
  VisionCamera.cameraPermissionStatus = status;
  expect(await qrScanner.getPermissionStatus()).toBe(expected);
});

test.each([
  [true, 'granted'],
  [false, 'denied'],
])('request result %s maps to %s', async (result, expected) => {
  VisionCamera.requestCameraPermission.mockResolvedValue(result);
  expect(await qrScanner.requestPermission()).toBe(expected);
});

test('reports each decoded value of a frame and skips undecodable codes', () => {
  const { props, camera } = renderScanner();
  emitFrame(camera, ['first', undefined, 'second']);
  expect(props.onScan.mock.calls).toEqual([['first'], ['second']]);
});

test('a session error reports the camera as unavailable', () => {
  const { props, camera } = renderScanner();
  fireEvent(camera, 'error', new Error('No CameraDevice exists at position'));
  expect(props.onUnavailable).toHaveBeenCalled();
});

test('reports whether the started camera has a torch', () => {
  const { props, camera } = renderScanner();
  fireEvent(camera, 'started');
  expect(props.onStart).toHaveBeenCalledWith({ hasTorch: true });
});

test('sets the torch only once the camera has started', () => {
  const { camera } = renderScanner({ isTorchOn: true });
  expect(mockController.setTorchMode).not.toHaveBeenCalled();
  fireEvent(camera, 'started');
  expect(mockController.setTorchMode).toHaveBeenCalledWith('on');
});

test('a torch failure leaves the camera available', async () => {
  mockController.setTorchMode.mockRejectedValue(new Error('No flash unit'));
  const { props, camera } = renderScanner({ isTorchOn: true });
  fireEvent(camera, 'started');
  await Promise.resolve();
  expect(props.onUnavailable).not.toHaveBeenCalled();
});
