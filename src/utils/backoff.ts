const FIRST_DELAY_MS = 1000;

/** Doubles with each failure up to `maxDelayMs`. Jitter keeps phones from retrying in step. */
export function computeBackoffMs(failureCount: number, maxDelayMs: number): number {
  const ceilingMs = Math.min(maxDelayMs, FIRST_DELAY_MS * 2 ** (failureCount - 1));
  return ceilingMs * (0.5 + Math.random() / 2);
}
