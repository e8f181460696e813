import type { LocationAdapter, PositionFix } from '@/adapters/location';
import type { AccountStorage } from '@/services/account/AccountStorage';
import type { ServerClock } from '@/services/account/ServerClock';

import { Emitter } from '@/utils/Emitter';
import { awaitWithTimeout } from '@/utils/timeouts';

const STORAGE_KEY = 'lastFix';

/** Shares the phone's one location watch, and remembers its last fix across restarts. */
export class LocationWatcher {
  readonly fixes = new Emitter<[PositionFix]>();
  /** Its timestamp is in server time. Null only when this account has never had a fix. */
  lastFix: null | PositionFix = null;

  private readonly holders = new Set<object>();
  private stopWatch?: () => void;
  private readonly waitCancellations = new Emitter();

  constructor(
    private readonly adapter: LocationAdapter,
    private readonly storage: AccountStorage,
    private readonly clock: ServerClock,
  ) {}

  async restore(): Promise<void> {
    this.lastFix = (await this.storage.readValue<PositionFix>(STORAGE_KEY)) ?? null;
  }

  /** Keeps the watch running until the returned function is called. */
  acquireWatch(): () => void {
    const holder = {};
    this.holders.add(holder);
    this.stopWatch ??= this.adapter.watchPosition((fix) => this.handleFix(fix));
    return () => {
      this.holders.delete(holder);
      if (this.holders.size === 0) {
        this.stopWatch?.();
        this.stopWatch = undefined;
      }
    };
  }

  /** A watch that began without location, or lost it, may stay silent after it returns. */
  restartWatch(): void {
    if (this.stopWatch) {
      this.stopWatch();
      this.stopWatch = this.adapter.watchPosition((fix) => this.handleFix(fix));
    }
  }

  /** The next fix, or undefined after `timeoutMs` or `cancelWaits`. */
  async waitForFix(timeoutMs: number): Promise<PositionFix | undefined> {
    const stopFunctions: (() => void)[] = [];
    const nextFix = new Promise<PositionFix | undefined>((resolve) => {
      stopFunctions.push(
        this.fixes.subscribe(resolve),
        this.waitCancellations.subscribe(() => resolve(undefined)),
      );
    });
    stopFunctions.push(this.acquireWatch());
    const fix = await awaitWithTimeout(nextFix, timeoutMs);
    stopFunctions.forEach((stop) => stop());
    return fix;
  }

  cancelWaits(): void {
    this.waitCancellations.emit();
  }

  private handleFix(fix: PositionFix): void {
    // Android stamps a fix with the phone's clock or with satellite time, depending on its source.
    const now = this.clock.getTime();
    const ageMs = Math.min(Math.abs(Date.now() - fix.timestamp), Math.abs(now - fix.timestamp));
    this.lastFix = { ...fix, timestamp: now - ageMs };
    void this.storage.writeValue(STORAGE_KEY, this.lastFix);
    this.fixes.emit(this.lastFix);
  }
}
