import type { HistoryEntry } from '@/data/history';
import type { Schemas } from '@/data/types';

import { toZonedTime } from './timeFormats';

type UnsentReportEntry = Pick<HistoryEntry, 'at' | 'id' | 'shift' | 'site'> & {
  kind: 'unsent_report';
  report: Pick<Schemas['IncidentCreate'], 'category' | 'severity' | 'title'>;
};

/** `syncState` is set while the record is in a queue and the server is not known to have it. */
export type HistoryRecord = (HistoryEntry | UnsentReportEntry) & {
  syncState?: 'failed' | 'waiting';
};

/** One shift, or one date's records that were made off shift. */
export interface HistoryGroup {
  key: string;
  /** Newest first. */
  records: HistoryRecord[];
  shift: null | Schemas['HistoryShift'];
  site: null | Schemas['HistorySite'];
  startedAt: string;
}

/** What the phone knows that the saved or fetched history may lack. */
export interface LocalHistory {
  /** When a shift ended or an SOS was resolved, by its id. */
  endTimesById: Map<string, string>;
  records: HistoryRecord[];
}

/** Newest first. A record that both sides have, as after a lost reply, is listed once. */
export function buildHistoryGroups(entries: HistoryEntry[], local: LocalHistory): HistoryGroup[] {
  const recordsById = new Map([...local.records, ...entries].map((record) => [record.id, record]));
  const records = [...recordsById.values()]
    .map((record) => ({ record, time: Date.parse(record.at) }))
    .sort((a, b) => b.time - a.time)
    .map(({ record }) => applyEndTimes(record, local.endTimesById));
  return groupRecords(records);
}

function applyEndTimes(record: HistoryRecord, endTimesById: Map<string, string>): HistoryRecord {
  const shift = record.shift && {
    ...record.shift,
    endedAt: endTimesById.get(record.shift.id) ?? record.shift.endedAt,
  };
  return record.kind === 'sos'
    ? { ...record, resolvedAt: record.resolvedAt ?? endTimesById.get(record.id) ?? null, shift }
    : { ...record, shift };
}

function groupRecords(records: HistoryRecord[]): HistoryGroup[] {
  const groupsByKey = new Map<string, HistoryGroup>();
  for (const record of records) {
    const { at, shift, site } = record;
    const key = shift?.id ?? `${toZonedTime(at, site?.timezone).toISODate()}/${site?.name}`;
    const startedAt = shift?.startedAt ?? at;
    const group = groupsByKey.get(key) ?? { key, records: [], shift, site, startedAt };
    groupsByKey.set(key, group);
    group.records.push(record);
    group.site ??= site;
    // An unsent record that lacks its shift's start gives its own time, so the earliest is right.
    if (Date.parse(startedAt) < Date.parse(group.startedAt)) {
      group.startedAt = startedAt;
    }
    group.shift &&= {
      endedAt: group.shift.endedAt ?? shift?.endedAt ?? null,
      id: key,
      startedAt: group.startedAt,
    };
  }
  return [...groupsByKey.values()].sort(
    (a, b) => Date.parse(b.startedAt) - Date.parse(a.startedAt),
  );
}
