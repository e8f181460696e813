import type { CameraOutput } from 'react-native-vision-camera';
import type { TargetBarcodeFormat } from 'react-native-vision-camera-barcode-scanner';
import type { QrScannerProps } from '@/adapters/qrScanner';

import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

/** A new array would recreate the output. */
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

export function useQrOutput({
  onCodeScanned,
  onError,
}: Pick<QrScannerProps, 'onCodeScanned' | 'onError'>): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      for (const { rawValue } of barcodes) {
        if (rawValue) {
          onCodeScanned(rawValue);
        }
      }
    },
    onError,
  });
}
