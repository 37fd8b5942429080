import {useEffect, useState, type ReactElement} from 'react';
import {AppState, StyleSheet} from 'react-native';
import {Camera, getDefaultCameraDevice, type CameraDevice} from 'react-native-vision-camera';
import {useBarcodeScannerOutput, type TargetBarcodeFormat} from 'react-native-vision-camera-barcode-scanner';

import type {QrScannerProps} from 'src/device/views';

/** A new array would recreate the camera's output on every render. */
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

/** Composes the camera itself, because the library's `CodeScanner` throws until the cameras are listed. */
export function QrScanner({onScan, onError}: QrScannerProps): ReactElement | null {
  const [device, setDevice] = useState<CameraDevice | 'loading' | 'unavailable'>('loading');
  const [isActive, setIsActive] = useState(true);
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned([barcode]) {
      if (barcode?.rawValue !== undefined) {
        onScan(barcode.rawValue);
      }
    },
    onError,
  });

  useEffect(() => {
    getDefaultCameraDevice('back').then(
      backCamera => setDevice(backCamera ?? 'unavailable'),
      () => setDevice('unavailable'),
    );
    const subscription = AppState.addEventListener('change', appState => setIsActive(appState === 'active'));
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (device === 'unavailable') {
      onError();
    }
  }, [device, onError]);

  if (typeof device === 'string') {
    return null;
  }
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      isActive={isActive}
      outputs={[output]}
      onError={onError}
    />
  );
}
