export interface QrScannerProps {
  isTorchOn: boolean;
  /** Called for every frame that holds a code, so many times for a code held in view. */
  onCodeScanned: (text: string) => void;
  /** The camera is missing or failed. */
  onError: () => void;
  onTorchAvailable: () => void;
}
