import type { CameraOutput, ScannedObjectType } from 'react-native-vision-camera';
import type { QrScannerProps } from '@/adapters/qrScanner';

import { isScannedCode, useObjectOutput } from 'react-native-vision-camera';

/** A new array would recreate the output. */
const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

export function useQrOutput({
  onCodeScanned,
}: Pick<QrScannerProps, 'onCodeScanned' | 'onError'>): CameraOutput {
  return useObjectOutput({
    onObjectsScanned(objects) {
      for (const object of objects) {
        if (isScannedCode(object) && object.value) {
          onCodeScanned(object.value);
        }
      }
    },
    types: OBJECT_TYPES,
  });
}
