import { SITE_ID } from '../../../../dev/testing/records';
import { MINUTE_MS } from '../../../../dev/testing/sync';

export function formatPastTime(ageMs) {
  return new Date(Date.now() - ageMs).toISOString();
}

export function buildGuard(name, ageMs = 0) {
  return {
    battery: 0.42,
    guardId: name,
    lastSeenAt: formatPastTime(ageMs),
    lat: 51.5,
    lng: 0.02,
    name,
    phone: '+44 7700 900103',
    positionAt: formatPastTime(ageMs),
    scannedCount: 2,
    shiftId: name,
    siteId: SITE_ID,
    startedAt: formatPastTime(60 * MINUTE_MS),
    totalCount: 3,
  };
}
