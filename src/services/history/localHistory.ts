import type { Schemas } from '@/data/types';
import type { QueueBodies, QueueItem, QueueItemType } from '@/services/sync/types';
import type { GuardShift } from '@/store/shift';
import type { HistoryRecord, LocalHistory } from '@/utils/historyRecords';

import { filterItemsByType } from '@/services/sync/queueItems';

export interface LocalHistorySources {
  checkpoints: { id: string; name: string; siteId: string }[];
  latestShift: GuardShift | null;
  /** The items of the records queue and of the SOS queue. */
  queueItems: QueueItem[];
  sites: (Schemas['HistorySite'] & { id: string })[];
}

function getBodies<Type extends QueueItemType>(
  { queueItems }: LocalHistorySources,
  type: Type,
): QueueBodies[Type][] {
  return filterItemsByType(queueItems, type).map(({ body }) => body);
}

function buildEndTimes(sources: LocalHistorySources): Map<string, string> {
  const { latestShift } = sources;
  return new Map([
    ...(latestShift?.endedAt ? [[latestShift.id, latestShift.endedAt] as const] : []),
    ...getBodies(sources, 'shiftEnd').map((body) => [body.shiftId, body.endedAt] as const),
    ...getBodies(sources, 'sosResolution').map((body) => [body.alertId, body.resolvedAt] as const),
  ]);
}

/** The queued records, and the latest shift with its scans, sent or not. */
export function buildLocalHistory(sources: LocalHistorySources): LocalHistory {
  const { checkpoints, latestShift, queueItems, sites } = sources;
  const shifts = [...getBodies(sources, 'shiftStart'), ...(latestShift ? [latestShift] : [])];
  const scans = [
    ...getBodies(sources, 'scan'),
    ...(latestShift?.scans.map((scan) => ({ ...scan, shiftId: latestShift.id })) ?? []),
  ];
  const checkpointsById = new Map(checkpoints.map((checkpoint) => [checkpoint.id, checkpoint]));
  const queueItemsById = new Map(queueItems.map((item) => [item.id, item]));

  function buildCommonFields(
    id: string,
    at: string,
    shiftId: null | string | undefined,
    siteId: null | string | undefined,
  ): Pick<HistoryRecord, 'at' | 'id' | 'shift' | 'site' | 'syncState'> {
    const queueItem = queueItemsById.get(id);
    const startedAt = shifts.find((shift) => shift.id === shiftId)?.startedAt ?? at;
    return {
      at,
      id,
      shift: shiftId ? { endedAt: null, id: shiftId, startedAt } : null,
      site: sites.find((site) => site.id === siteId) ?? null,
      syncState: queueItem && (queueItem.failureCode ? 'failed' : 'waiting'),
    };
  }

  const records: HistoryRecord[] = [
    ...shifts.map(({ id, siteId, startedAt }) => ({
      ...buildCommonFields(id, startedAt, id, siteId),
      kind: 'shift_start' as const,
    })),
    ...scans.map(({ checkpointId, id, scannedAt, shiftId }) => ({
      ...buildCommonFields(id, scannedAt, shiftId, checkpointsById.get(checkpointId)?.siteId),
      checkpointName: checkpointsById.get(checkpointId)?.name ?? 'Checkpoint',
      flags: [],
      kind: 'scan' as const,
    })),
    ...getBodies(sources, 'report').map((report) => ({
      ...buildCommonFields(report.id, report.occurredAt, report.shiftId, report.siteId),
      kind: 'unsent_report' as const,
      report,
    })),
    ...getBodies(sources, 'sos').map(({ id, shiftId, siteId, startedAt }) => ({
      ...buildCommonFields(id, startedAt, shiftId, siteId),
      ackByName: null,
      closedByAdmin: false,
      kind: 'sos' as const,
      resolvedAt: null,
      state: 'active' as const,
    })),
  ];
  return { endTimesById: buildEndTimes(sources), records };
}
