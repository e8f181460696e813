import type { ShiftScan } from './patrolProgress';

import { formatCount } from './textFormats';
import { formatDuration } from './timeFormats';

/** The `number`th interval from the shift's start. Times are Unix milliseconds. */
export interface Round {
  /** Exclusive: a scan at this time belongs to the next round. */
  dueAt: number;
  number: number;
  startsAt: number;
}

/** Undefined for a shift with no round interval. */
export function findRoundAt(
  shift: { roundIntervalMinutes: null | number; startedAt: string },
  time: number,
): Round | undefined {
  if (!shift.roundIntervalMinutes) {
    return undefined;
  }
  const intervalMs = shift.roundIntervalMinutes * 60_000;
  const shiftStart = Date.parse(shift.startedAt);
  const index = Math.max(0, Math.floor((time - shiftStart) / intervalMs));
  const startsAt = shiftStart + index * intervalMs;
  return { dueAt: startsAt + intervalMs, number: index + 1, startsAt };
}

export function filterRoundScans(scans: ShiftScan[], { dueAt, startsAt }: Round): ShiftScan[] {
  return scans.filter(({ scannedAt }) => {
    const time = Date.parse(scannedAt);
    return startsAt <= time && time < dueAt;
  });
}

/** One round every 2 hours */
export function formatRoundInterval(minutes: null | number): string {
  if (!minutes) {
    return 'No timed rounds';
  }
  if (minutes === 60) {
    return 'One round every hour';
  }
  const period =
    minutes % 60 === 0 ? formatCount(minutes / 60, 'hour') : formatDuration(minutes * 60_000);
  return `One round every ${period}`;
}
