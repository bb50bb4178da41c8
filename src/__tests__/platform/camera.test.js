import { act, render, screen } from '@testing-library/react-native';
import {
  Camera,
  VisionCamera,
  useCameraDevice,
} from 'react-native-vision-camera';
import { camera } from '../../platform/camera';
import CodeScanner from '../../platform/CodeScanner';

jest.mock('react-native-vision-camera', () => ({
  Camera: () => null,
  VisionCamera: { requestCameraPermission: jest.fn() },
  useCameraDevice: jest.fn(),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: options => options,
}));

const getCameraProps = () => screen.UNSAFE_getByType(Camera).props;

test.each([
  ['authorized', 'granted'],
  ['not-determined', 'undetermined'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
])('reads the permission status %s as %s', async (status, expected) => {
  VisionCamera.cameraPermissionStatus = status;

  expect(await camera.getPermission()).toBe(expected);
});

test('reports a refusal as denied although Android could ask again', async () => {
  VisionCamera.cameraPermissionStatus = 'not-determined';
  VisionCamera.requestCameraPermission.mockResolvedValue(false);

  expect(await camera.requestPermission()).toBe('denied');
});

test('reports each readable QR or Code128 value of the back camera', () => {
  const onCodeScanned = jest.fn();
  render(<CodeScanner isActive onCodeScanned={onCodeScanned} />);
  const { device, outputs } = getCameraProps();

  outputs[0].onBarcodeScanned([{ rawValue: undefined }, { rawValue: 'R-101' }]);

  expect(device).toBe('back');
  expect(outputs[0].barcodeFormats).toEqual(['qr-code', 'code-128']);
  expect(onCodeScanned.mock.calls).toEqual([['R-101']]);
});

test('sets the torch only once the camera runs', () => {
  useCameraDevice.mockReturnValue({ hasTorch: true });
  render(<CodeScanner isActive isTorchOn />);
  expect(getCameraProps().torchMode).toBeUndefined();

  act(() => getCameraProps().onStarted());

  expect(getCameraProps().torchMode).toBe('on');
});

test('never sets the torch of a camera that has none', () => {
  useCameraDevice.mockReturnValue({ hasTorch: false });
  render(<CodeScanner isActive isTorchOn />);

  act(() => getCameraProps().onStarted());

  expect(getCameraProps().torchMode).toBeUndefined();
});
