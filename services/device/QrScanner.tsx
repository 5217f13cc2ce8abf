import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  useCameraDevice,
  useCameraPermission,
  VisionCamera,
} from 'react-native-vision-camera';
import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';
import type { QrScannerProps, ScannerFailure } from './types';

const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

// The library's `CodeScanner` throws while `useCameraDevice` is undefined, so `Camera` is used directly.
function CameraPreview({ active, onScan, renderFailure }: QrScannerProps) {
  const device = useCameraDevice('back');
  const [failure, setFailure] = useState<ScannerFailure>();
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      for (const { rawValue } of barcodes) {
        if (rawValue) {
          onScan(rawValue);
        }
      }
    },
    onError: () => setFailure('camera-error'),
  });

  // `device` is undefined both while the devices load and when there is none.
  useEffect(() => {
    VisionCamera.createDeviceFactory().then(
      factory => {
        if (!factory.getDefaultCamera('back')) {
          setFailure('no-camera');
        }
      },
      () => setFailure('camera-error'),
    );
  }, []);

  if (failure) {
    return renderFailure(failure);
  }
  return device ? (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      isActive={active}
      outputs={[output]}
      onError={() => setFailure('camera-error')}
    />
  ) : null;
}

export function QrScanner(props: QrScannerProps) {
  const { hasPermission, canRequestPermission, requestPermission } =
    useCameraPermission();
  const [requested, setRequested] = useState(false);
  const shouldRequest = canRequestPermission && !requested;

  useEffect(() => {
    if (shouldRequest) {
      const markRequested = () => setRequested(true);
      requestPermission().then(markRequested, markRequested);
    }
  }, [shouldRequest, requestPermission]);

  if (hasPermission) {
    return <CameraPreview {...props} />;
  }
  return shouldRequest ? null : props.renderFailure('permission-denied');
}
