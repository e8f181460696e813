import type { ReactElement } from 'react';
import type { QrScannerProps } from '@/adapters/qrScanner';

import { BackCamera } from '../BackCamera';
import { useQrOutput } from './useQrOutput';

export function NativeQrScanner({
  isTorchOn,
  onCodeScanned,
  onError,
  onTorchAvailable,
}: QrScannerProps): ReactElement {
  const output = useQrOutput({ onCodeScanned, onError });
  return (
    <BackCamera
      isTorchOn={isTorchOn}
      onError={onError}
      onStarted={(hasTorch) => {
        if (hasTorch) {
          onTorchAvailable();
        }
      }}
      output={output}
    />
  );
}
