import type { AccountCore } from '@/services/account/AccountCore';
import type { GuardShift } from '@/store/shift';

export const MAX_SHIFT_DURATION_MS = 14 * 3_600_000;
export const EXPIRY_WARNING_MS = 15 * 60_000;

/** When the shift ends by itself, in Unix milliseconds. */
export function getShiftExpiry(shift: GuardShift): number {
  return Date.parse(shift.startedAt) + MAX_SHIFT_DURATION_MS;
}

/**
 * The time to stamp on a record of `shift`. The phone's clock can be set back during a shift, and the
 * server refuses a record from before the start, so it does not precede the start or the last scan.
 * Once the server has the start, a stamp that its clock shows to be in the future no longer binds.
 */
export function getShiftTime(shift: GuardShift, { clock, queues }: AccountCore): string {
  const lastRecordTime = Date.parse(shift.scans.at(-1)?.scannedAt ?? shift.startedAt);
  const confirmedTime = queues.records.getItem(shift.id) ? undefined : clock.lastServerTime;
  const earliestTime = Math.min(lastRecordTime, confirmedTime ?? Infinity);
  return new Date(Math.max(clock.getTime(), earliestTime)).toISOString();
}
