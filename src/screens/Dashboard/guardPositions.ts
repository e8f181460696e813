import type { MapPin } from '@/adapters/map';
import type { GuardOnShift } from '@/data/pings';
import type { Schemas } from '@/data/types';

import { formatInitials } from '@/utils/textFormats';

const STALE_AGE_MS = 5 * 60_000;

/** Most urgent first. `unlocated` is a guard whose shift has had no position yet. */
const STATUSES = ['sos', 'stale', 'unlocated', 'live'] as const;

const PIN_LOOKS = {
  live: { color: 'accent', description: 'live' },
  sos: { color: 'danger', description: 'SOS', hasHalo: true },
  stale: { color: 'border', description: 'stale position' },
} as const;

export type GuardStatus = (typeof STATUSES)[number];

type OpenSos = Schemas['SosResponse'];

export interface TrackedGuard extends GuardOnShift {
  positionAgeMs: null | number;
  status: GuardStatus;
}

function classifyPosition(ageMs: null | number): GuardStatus {
  if (ageMs === null) {
    return 'unlocated';
  }
  return ageMs > STALE_AGE_MS ? 'stale' : 'live';
}

/** Adds each guard's status at `now`, and puts those who need attention first. */
export function buildTrackedGuards(
  guards: GuardOnShift[],
  alerts: OpenSos[],
  now: number,
): TrackedGuard[] {
  const sosGuardIds = new Set(alerts.map((alert) => alert.guardId));
  return guards
    .map((guard) => {
      const positionAgeMs = guard.positionAt === null ? null : now - Date.parse(guard.positionAt);
      const status = sosGuardIds.has(guard.guardId) ? 'sos' : classifyPosition(positionAgeMs);
      return { ...guard, positionAgeMs, status };
    })
    .sort((a, b) => STATUSES.indexOf(a.status) - STATUSES.indexOf(b.status));
}

/** One pin a guard, at the newest position of their pings and alerts. An SOS needs no shift. */
export function buildGuardPins(guards: TrackedGuard[], alerts: OpenSos[]): MapPin[] {
  const sightings = [
    ...guards,
    ...alerts.map((alert) => ({
      ...alert,
      name: alert.guardName,
      positionAt: alert.positionAt ?? alert.startedAt,
      status: 'sos' as const,
    })),
  ].sort((a, b) => parseTime(a.positionAt) - parseTime(b.positionAt));

  const pins = new Map<string, MapPin>();
  for (const { guardId, lat, lng, name, status } of sightings) {
    if (lat !== null && lng !== null && status !== 'unlocated') {
      const { description, ...look } = PIN_LOOKS[status];
      const label = `${name}, ${description}`;
      pins.set(guardId, { ...look, id: guardId, initials: formatInitials(name), label, lat, lng });
    }
  }
  return [...pins.values()];
}

function parseTime(time: null | string): number {
  return time === null ? 0 : Date.parse(time);
}
