import { act, render, renderHook, screen } from '@testing-library/react-native';
import { getDefaultCameraDevice, useObjectOutput } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

import { setAppState } from '../../../../dev/testing/appState';
import { NativeQrScanner } from '../qrScanner';
import { useQrOutput as useAndroidQrOutput } from '../qrScanner/useQrOutput.android';

jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  getDefaultCameraDevice: jest.fn(),
  isScannedCode: (object) => 'value' in object,
  useObjectOutput: jest.fn(),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

const handlers = { onCodeScanned: jest.fn(), onError: jest.fn(), onTorchAvailable: jest.fn() };

async function renderScanner(device: object | undefined) {
  jest.mocked(getDefaultCameraDevice).mockResolvedValue(device);
  render(<NativeQrScanner isTorchOn {...handlers} />);
  await act(() => jest.advanceTimersByTimeAsync(0));
}

function getCameraProps() {
  return screen.root.props;
}

beforeEach(() => {
  jest.clearAllMocks();
});

it('reports a phone with no back camera', async () => {
  await renderScanner(undefined);

  expect(handlers.onError).toHaveBeenCalled();
});

it('sets the torch only after the camera has started', async () => {
  await renderScanner({ hasTorch: true });
  expect(getCameraProps().torchMode).toBeUndefined();

  act(() => getCameraProps().onStarted());

  expect(getCameraProps().torchMode).toBe('on');
});

it('neither offers nor sets a torch that the camera lacks', async () => {
  await renderScanner({ hasTorch: false });

  act(() => getCameraProps().onStarted());

  expect(handlers.onTorchAvailable).not.toHaveBeenCalled();
  expect(getCameraProps().torchMode).toBeUndefined();
});

it('stops the camera in the background', async () => {
  await renderScanner({ hasTorch: true });

  act(() => setAppState('background'));

  expect(getCameraProps().isActive).toBe(false);
});

it('reports the readable codes of a frame on iOS', async () => {
  await renderScanner({ hasTorch: true });

  jest
    .mocked(useObjectOutput)
    .mock.lastCall[0].onObjectsScanned([{ value: undefined }, { value: 'code' }]);

  expect(handlers.onCodeScanned.mock.calls).toEqual([['code']]);
});

it('reports the readable codes of a frame on Android', () => {
  renderHook(() => useAndroidQrOutput(handlers));

  jest
    .mocked(useBarcodeScannerOutput)
    .mock.lastCall[0].onBarcodeScanned([{ rawValue: undefined }, { rawValue: 'code' }]);

  expect(handlers.onCodeScanned.mock.calls).toEqual([['code']]);
});
