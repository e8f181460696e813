import type { CameraOutput } from 'react-native-vision-camera';
import type { QrScannerProps } from '@/adapters/qrScanner';

/** Implemented in the .android and .ios files. */
export function useQrOutput(
  handlers: Pick<QrScannerProps, 'onCodeScanned' | 'onError'>,
): CameraOutput;
