import type { LocationAdapter, PositionFix } from '@/adapters/location';

import { METERS_PER_DEGREE } from '@/utils/distances';

const FIX_INTERVAL_MS = 10_000;

export class FakeLocation implements LocationAdapter {
  /** How far the fixes' timestamps are ahead of the phone's clock. */
  clockOffsetMs = 0;
  /** While false, the watch runs and reports no fix. */
  hasSignal = true;
  isEnabled = true;
  watchStartCount = 0;
  private onFix: ((fix: PositionFix) => void) | undefined;
  private position = { accuracyM: 8, isMocked: false, lat: 51.5062, lng: 0.0201 };

  get isWatching(): boolean {
    return this.onFix !== undefined;
  }

  async isLocationEnabled(): Promise<boolean> {
    return this.isEnabled;
  }

  watchPosition(onFix: (fix: PositionFix) => void): () => void {
    this.onFix = onFix;
    this.watchStartCount += 1;
    const timer = setInterval(() => this.emitFix(), FIX_INTERVAL_MS);
    void Promise.resolve().then(() => this.emitFix());
    return () => {
      clearInterval(timer);
      this.onFix = undefined;
    };
  }

  setPosition(position: Partial<Omit<PositionFix, 'timestamp'>>): void {
    this.position = { ...this.position, ...position };
    this.emitFix();
  }

  moveNorth(distanceM: number): void {
    this.setPosition({ lat: this.position.lat + distanceM / METERS_PER_DEGREE });
  }

  emitFix(): void {
    if (this.isEnabled && this.hasSignal) {
      this.onFix?.({ ...this.position, timestamp: Date.now() + this.clockOffsetMs });
    }
  }
}
