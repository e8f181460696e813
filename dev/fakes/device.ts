import type { DeviceAdapter, VibrationPattern } from '@/adapters/device';
import type { TextStore } from './storage';

import { Emitter } from '@/utils/Emitter';

import { version } from '../../package.json';

const AIRPLANE_MODE_KEY = 'airplaneMode';

export class FakeDevice implements DeviceAdapter {
  readonly appVersion = version;
  batteryLevel: null | number = 0.8;
  readonly dialedNumbers: string[] = [];
  readonly networkChanges = new Emitter<[boolean]>();
  readonly vibrations: VibrationPattern[] = [];

  constructor(private readonly store: TextStore) {}

  /** Stored, so that it survives a restart as airplane mode does. */
  get isOnline(): boolean {
    return this.store.get(AIRPLANE_MODE_KEY) !== 'true';
  }

  setOnline(isOnline: boolean): void {
    this.store.set(AIRPLANE_MODE_KEY, String(!isOnline));
    this.networkChanges.emit(isOnline);
  }

  async callPhoneNumber(phoneNumber: string): Promise<void> {
    this.dialedNumbers.push(phoneNumber);
  }

  async getBatteryLevel(): Promise<null | number> {
    return this.batteryLevel;
  }

  getTimezone(): string {
    return 'Europe/London';
  }

  subscribeToNetwork(listener: (isConnected: boolean) => void): () => void {
    listener(this.isOnline);
    return this.networkChanges.subscribe(listener);
  }

  vibrate(pattern: VibrationPattern): void {
    this.vibrations.push(pattern);
  }
}
