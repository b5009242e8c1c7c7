import { beforeEach, expect, jest, test } from '@jest/globals';
import { render, waitFor } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { qrScanner } from './qr-scanner';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: jest.fn(() => null),
}));

beforeEach(() => {
  jest.clearAllMocks();
});

async function renderCamera({ granted = true, isTorchOn = false } = {}) {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted });
  const callbacks = { onDetect: jest.fn(), onFailure: jest.fn() };
  await render(<qrScanner.Camera isTorchOn={isTorchOn} {...callbacks} />);
  return callbacks;
}

async function findCameraProps() {
  await waitFor(() => expect(CameraView).toHaveBeenCalled());
  return CameraView.mock.lastCall[0];
}

test('a denied permission is reported without starting the camera', async () => {
  const { onFailure } = await renderCamera({ granted: false });

  await waitFor(() => expect(onFailure).toHaveBeenCalledWith('denied'));
  expect(CameraView).not.toHaveBeenCalled();
});

test.each([
  ['Android', { raw: 'TEL:01700000123', data: '01700000123' }],
  ['iOS', { data: 'TEL:01700000123' }],
])('the whole code is reported on %s', async (_platform, scanResult) => {
  const { onDetect } = await renderCamera();

  (await findCameraProps()).onBarcodeScanned(scanResult);

  expect(onDetect).toHaveBeenCalledWith('TEL:01700000123');
});

test('isTorchOn turns on the torch', async () => {
  await renderCamera({ isTorchOn: true });

  expect((await findCameraProps()).enableTorch).toBe(true);
});

test('a camera that cannot start is reported as unavailable', async () => {
  const { onFailure } = await renderCamera();

  (await findCameraProps()).onMountError({ message: 'Camera could not be started' });

  expect(onFailure).toHaveBeenCalledWith('unavailable');
});
