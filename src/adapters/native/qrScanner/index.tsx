import type { ReactElement } from 'react';
import type { QrScannerProps } from '@/adapters/qrScanner';

import { StyleSheet } from 'react-native';
import { Camera, useCameraDevice } from 'react-native-vision-camera';

import { useQrOutput } from './useQrOutput';

export function NativeQrScanner({
  isTorchOn,
  onCodeScanned,
  onError,
  onTorchAvailable,
}: QrScannerProps): null | ReactElement {
  const device = useCameraDevice('back');
  const output = useQrOutput({ onCodeScanned, onError });
  if (!device) {
    return null;
  }
  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      device={device}
      isActive
      onError={onError}
      onStarted={device.hasTorch ? onTorchAvailable : undefined}
      outputs={[output]}
      style={StyleSheet.absoluteFill}
      torchMode={device.hasTorch ? torchMode : undefined}
    />
  );
}
