import type { SosAlert } from '@/data/sos';

import { formatDuration, formatStopwatch } from './timeFormats';

const HOUR_MS = 3_600_000;

export function isSosUnacknowledged(alert: SosAlert): boolean {
  return alert.state === 'active';
}

/** Unacknowledged alerts first; otherwise the order is kept. */
export function sortByUrgency(alerts: SosAlert[]): SosAlert[] {
  return [
    ...alerts.filter(isSosUnacknowledged),
    ...alerts.filter((alert) => !isSosUnacknowledged(alert)),
  ];
}

/** Harbour Yard, near Loading dock */
export function formatSosLocation({ lat, nearestCheckpointName, siteName }: SosAlert): string {
  const site = siteName ?? 'No site';
  if (lat === null) {
    return `${site}, position unknown`;
  }
  return nearestCheckpointName ? `${site}, near ${nearestCheckpointName}` : site;
}

/** 0:24, and from an hour on, 1 h 5 min */
export function formatSosDuration(durationMs: number): string {
  return durationMs < HOUR_MS ? formatStopwatch(durationMs) : formatDuration(durationMs);
}
