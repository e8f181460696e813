import type { Schemas } from '@/data/types';

import { formatDuration, formatTime, toZonedTime } from './timeFormats';

export const SCAN_FLAG_LABELS: Record<Schemas['ScanFlag'], string> = {
  after_shift_end: 'After shift end',
  distant_position: 'Far from checkpoint',
  future_time: 'Phone clock ahead',
  mocked_position: 'Simulated location',
};

type SosOutcome = Pick<Schemas['SummarySosAlert'], 'ackByName' | 'closedByAdmin' | 'resolvedAt'>;

/** 01:30, or 01:30 (UTC+1) in the hour that occurs twice when the clocks go back. */
export function formatUnambiguousTime(time: string, timezone?: string): string {
  const localTime = toZonedTime(time, timezone);
  const offset = localTime.getPossibleOffsets().length > 1 ? localTime.toFormat(" '(UTC'Z')'") : '';
  return formatTime(time, timezone) + offset;
}

/** 20:00 to 06:02 · 10 h 2 min, or Since 20:00 */
export function formatShiftTimes(
  { endedAt, startedAt }: { endedAt: null | string; startedAt: string },
  timezone?: string,
): string {
  const start = formatTime(startedAt, timezone);
  if (!endedAt) {
    return `Since ${start}`;
  }
  // Whole minutes, so that the duration agrees with the two times beside it.
  const startMinute = toZonedTime(startedAt).startOf('minute');
  const duration = formatDuration(Date.parse(endedAt) - startMinute.toMillis());
  return `${start} to ${formatTime(endedAt, timezone)} · ${duration}`;
}

export function formatAcknowledgement(ackByName: null | string): string {
  return ackByName ? `Acknowledged by ${ackByName}` : 'Not acknowledged';
}

/** Acknowledged by Daniel Reyes. Safe at 22:20 */
export function formatSosOutcome(alert: SosOutcome, timezone?: string): string {
  const acknowledgement = formatAcknowledgement(alert.ackByName);
  if (!alert.resolvedAt) {
    return acknowledgement;
  }
  const ending = alert.closedByAdmin ? 'Closed by an admin' : 'Safe';
  return `${acknowledgement}. ${ending} at ${formatTime(alert.resolvedAt, timezone)}`;
}
