import type { AccountStorage } from './AccountStorage';

const STORAGE_KEY = 'clockOffsetMs';
/** A smaller difference does not change the offset. */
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

  /** `serverTime` was read during a request that took `durationMs` and has just ended. */
  synchronize(serverTime: number, durationMs: number): void {
    this.lastServerTime = serverTime;
    const now = this.getTime();
    if (serverTime < now - durationMs - TOLERANCE_MS || serverTime > now + TOLERANCE_MS) {
      this.offsetMs = serverTime - Date.now();
      void this.storage.writeValue(STORAGE_KEY, this.offsetMs);
    }
  }
}
