import type { ServerClock } from '@/services/account/ServerClock';
import type { GuardShift } from '@/store/shift';

export const MAX_SHIFT_DURATION_MS = 14 * 3_600_000;
export const EXPIRY_WARNING_MS = 15 * 60_000;

/** When the shift ends by itself, in Unix milliseconds. */
export function getShiftExpiry(shift: GuardShift): number {
  return Date.parse(shift.startedAt) + MAX_SHIFT_DURATION_MS;
}

/**
 * The time to stamp on a record of `shift`. It never precedes the shift's start or last scan: the
 * server would refuse such a record, and the phone's clock can be set back during a shift.
 */
export function getShiftTime(shift: GuardShift, clock: ServerClock): string {
  const lastRecordTime = Date.parse(shift.scans.at(-1)?.scannedAt ?? shift.startedAt);
  return new Date(Math.max(clock.getTime(), lastRecordTime)).toISOString();
}
