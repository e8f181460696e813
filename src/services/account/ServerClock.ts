import type { AccountStorage } from './AccountStorage';

const STORAGE_KEY = 'clockOffsetMs';
/** A smaller difference is the reply's travel time. */
const TOLERANCE_MS = 5000;

/** The phone's clock, corrected by the last known difference from the server's. */
export class ServerClock {
  /** The time of the server's latest reply since launch, in Unix milliseconds. */
  lastServerTime: number | undefined;
  private offsetMs = 0;

  constructor(private readonly storage: AccountStorage) {}

  async restore(): Promise<void> {
    this.offsetMs = (await this.storage.readValue<number>(STORAGE_KEY)) ?? 0;
  }

  /** Unix milliseconds. */
  getTime(): number {
    return Date.now() + this.offsetMs;
  }

  getIsoTime(): string {
    return new Date(this.getTime()).toISOString();
  }

  synchronize(serverTime: number): void {
    this.lastServerTime = serverTime;
    if (Math.abs(serverTime - this.getTime()) > TOLERANCE_MS) {
      this.offsetMs = serverTime - Date.now();
      void this.storage.writeValue(STORAGE_KEY, this.offsetMs);
    }
  }
}
