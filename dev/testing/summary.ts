import type { NightSummary, PeriodSummary } from '@/data/summary';
import type { Schemas } from '@/data/types';

import { SITE_ID } from './records';

export function buildPeriod(fields: Partial<PeriodSummary> = {}): PeriodSummary {
  return {
    checkpoints: [],
    endsAt: '2027-01-09T08:00:00Z',
    incidents: [],
    quickResponses: [],
    rounds: [],
    scanPoints: [],
    shifts: [],
    sosAlerts: [],
    startsAt: '2027-01-08T18:00:00Z',
    trail: [],
    ...fields,
  };
}

/** The night that is in progress on the tests' clock. */
export function buildSummary(fields: Partial<NightSummary> = {}): NightSummary {
  return {
    ...buildPeriod(),
    completion: { scannedCount: 0, totalCount: 0 },
    daytime: buildPeriod({ endsAt: '2027-01-08T18:00:00Z', startsAt: '2027-01-08T08:00:00Z' }),
    isProvisional: false,
    night: '2027-01-08',
    roundCompletion: { completeCount: 0, totalCount: 0 },
    siteId: SITE_ID,
    siteName: 'Harbour Yard',
    state: 'in_progress',
    timezone: 'Europe/London',
    ...fields,
  };
}

export function buildSummaryCheckpoint(
  name: string,
  scans: Partial<Schemas['SummaryScan']>[] = [],
  fields: Partial<Schemas['SummaryCheckpoint']> = {},
): Schemas['SummaryCheckpoint'] {
  const defaultScan = { guardName: 'Amara Okafor', offline: false, scannedAt: '2027-01-08T21:10Z' };
  return {
    id: name,
    isCounted: true,
    isMissed: false,
    name,
    roundResults: [],
    scans: scans.map((scan) => ({ ...defaultScan, flags: [], ...scan })),
    ...fields,
  };
}

/** A scan of a shift that ended the morning before the tests' clock. */
export function buildScanEntry(fields: Partial<Schemas['ScanEntry']> = {}): Schemas['ScanEntry'] {
  return {
    at: '2027-01-07T21:10:00Z',
    checkpointName: 'Boiler room',
    flags: [],
    id: 'scan-1',
    kind: 'scan',
    shift: { endedAt: '2027-01-08T06:00:00Z', id: 'shift-1', startedAt: '2027-01-07T20:00:00Z' },
    site: { name: 'Harbour Yard', timezone: 'Europe/London' },
    ...fields,
  };
}
