import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import {
  useCameraDevice,
  useCameraPermission,
  VisionCamera,
} from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import { QrScanner } from './QrScanner';

jest.mock('react-native-vision-camera', () => ({
  Camera: () => null,
  useCameraDevice: jest.fn(),
  useCameraPermission: jest.fn(),
  VisionCamera: { createDeviceFactory: jest.fn() },
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

async function renderScanner(status, device) {
  const onScan = jest.fn();
  const requestPermission = jest.fn(async () => false);
  useCameraPermission.mockReturnValue({
    hasPermission: status === 'authorized',
    canRequestPermission: status === 'not-determined',
    requestPermission,
  });
  useCameraDevice.mockReturnValue(device);
  VisionCamera.createDeviceFactory.mockResolvedValue({
    getDefaultCamera: () => device,
  });
  render(
    <QrScanner
      active
      onScan={onScan}
      renderFailure={failure => <Text>{failure}</Text>}
    />,
  );
  await act(async () => {});
  return { onScan, requestPermission };
}

test('reports a refused permission without requesting it again', async () => {
  const { requestPermission } = await renderScanner('not-determined');
  expect(screen.getByText('permission-denied')).toBeOnTheScreen();
  expect(requestPermission).toHaveBeenCalledTimes(1);
});

test('reports a missing rear camera', async () => {
  await renderScanner('authorized', undefined);
  expect(screen.getByText('no-camera')).toBeOnTheScreen();
});

test('passes only barcodes that contain text to onScan', async () => {
  const { onScan } = await renderScanner('authorized', { id: 'back' });
  const [{ onBarcodeScanned }] = useBarcodeScannerOutput.mock.lastCall;
  onBarcodeScanned([{ rawValue: undefined }, { rawValue: 'text' }]);
  expect(onScan.mock.calls).toEqual([['text']]);
});
