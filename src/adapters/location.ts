export interface PositionFix {
  accuracyM: number;
  /** The system reported that an app supplied this position. */
  isMocked: boolean;
  lat: number;
  lng: number;
  /** Unix milliseconds. */
  timestamp: number;
}

export interface LocationAdapter {
  /** Whether the phone's location switch is on. */
  isLocationEnabled(): Promise<boolean>;
  /** Reports a fix about every 10 s until the returned function is called. One watch at a time. */
  watchPosition(onFix: (fix: PositionFix) => void): () => void;
}
