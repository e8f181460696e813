export type VibrationPattern = 'error' | 'impact' | 'success' | 'warning';

export interface DeviceAdapter {
  appVersion: string;
  /**
   * Opens the dialer, where the user confirms the call. An empty `phoneNumber` is for an emergency
   * call. Rejects on a device that cannot call.
   */
  callPhoneNumber(phoneNumber: string): Promise<void>;
  /** From 0 to 1, or null when unknown. */
  getBatteryLevel(): Promise<null | number>;
  /** An IANA name, such as Europe/London. */
  getTimezone(): string;
  /** Reports the current state and each change. A hint only: requests are attempted regardless. */
  subscribeToNetwork(listener: (isConnected: boolean) => void): () => void;
  vibrate(pattern: VibrationPattern): void;
}
