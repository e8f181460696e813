import type { PositionFix } from '@/adapters/location';
import type { Checkpoint } from '@/data/checkpoints';
import type { Schemas } from '@/data/types';
import type { AccountCore } from '@/services/account/AccountCore';
import type { QueueWriter } from '@/services/sync/types';
import type { GuardShift } from '@/store/shift';

import { v4 as generateUuid } from 'uuid';

import { getErrorCode } from '@/data/ApiError';
import { defineCheckpointsQuery } from '@/data/checkpoints';
import { createScan } from '@/data/scans';
import { addScans, removeScan, selectActiveShift } from '@/store/shift';
import { checkCodeOfSite, findCheckpointByCode, findRecentScan } from '@/utils/scanRules';
import { waitAtMost } from '@/utils/timeouts';

import { getShiftTime } from './shiftTime';

const FIRST_FIX_TIMEOUT_MS = 15_000;
const CHECKPOINT_REFETCH_TIMEOUT_MS = 4000;

type QueuedScan = Schemas['ScanCreate'] & { checkpointId: string };

export type ScanOutcome =
  { checkpoint: Checkpoint; kind: 'duplicate' | 'logged'; scannedAt: string } | { kind: 'unknown' };

function toPositionFields(fix: null | PositionFix): Partial<QueuedScan> {
  return {
    accuracyM: fix?.accuracyM ?? null,
    lat: fix?.lat ?? null,
    lng: fix?.lng ?? null,
    mocked: fix?.isMocked ?? false,
  };
}

/** Validates a code against the cached hashes and queues the scan. The server validates again. */
export class ScanService {
  private readonly scans: QueueWriter<QueuedScan>;

  constructor(private readonly core: AccountCore) {
    const { apiClient, queues, store } = core;
    this.scans = queues.records.register('scan', {
      onDiscarded: ({ id }) => store.dispatch(removeScan(id)),
      onFailed: ({ id }) => store.dispatch(removeScan(id)),
      async send([{ body, offline }]) {
        const { checkpointId, ...request } = body;
        await createScan(apiClient, { ...request, offline }).catch((error) => {
          if (getErrorCode(error) !== 'duplicate_scan') {
            throw error;
          }
        });
        // Counts a scan again that had failed and was retried.
        store.dispatch(addScans({ scans: [{ ...request, checkpointId }], shiftId: body.shiftId }));
      },
    });
  }

  async recordScan(qrPayload: string): Promise<ScanOutcome> {
    const { store } = this.core;
    const siteId = selectActiveShift(store.getState())?.siteId;
    const checkpoint = siteId ? await this.findCheckpoint(siteId, qrPayload) : undefined;
    const shift = selectActiveShift(store.getState());
    if (!shift || !checkpoint) {
      return { kind: 'unknown' };
    }
    const scannedAt = getShiftTime(shift, this.core);
    const recentScan = findRecentScan(shift.scans, checkpoint.id, scannedAt);
    if (recentScan) {
      return { checkpoint, kind: 'duplicate', scannedAt: recentScan.scannedAt };
    }
    await this.enqueueScan(shift, checkpoint, qrPayload, scannedAt);
    return { checkpoint, kind: 'logged', scannedAt };
  }

  private async findCheckpoint(siteId: string, qrPayload: string): Promise<Checkpoint | undefined> {
    const { apiClient, queryClient } = this.core;
    const query = defineCheckpointsQuery(apiClient, siteId);
    const findInCache = (): Checkpoint | undefined =>
      findCheckpointByCode(queryClient.getQueryData(query.queryKey) ?? [], qrPayload);

    if (!findInCache() && checkCodeOfSite(qrPayload, siteId)) {
      // The checkpoint may be new, or its code replaced.
      const refetch = queryClient.prefetchQuery({ ...query, retry: false, staleTime: 0 });
      await waitAtMost(refetch, CHECKPOINT_REFETCH_TIMEOUT_MS);
    }
    return findInCache();
  }

  private async enqueueScan(
    shift: GuardShift,
    checkpoint: Checkpoint,
    qrPayload: string,
    scannedAt: string,
  ): Promise<void> {
    const { location, store } = this.core;
    const { lastFix } = location;
    const scan = { checkpointId: checkpoint.id, id: generateUuid(), scannedAt };
    const body = { ...scan, qrPayload, shiftId: shift.id, ...toPositionFields(lastFix) };
    const hasShiftFix = lastFix && lastFix.timestamp >= Date.parse(shift.startedAt);
    const bodyWithFirstFix = hasShiftFix
      ? undefined
      : location
          .waitForFix(FIRST_FIX_TIMEOUT_MS)
          .then((fix) => ({ ...body, ...toPositionFields(fix ?? lastFix) }));

    const item = { body, dependsOn: shift.id, id: scan.id, label: `Scan: ${checkpoint.name}` };
    const write = this.scans.enqueue(item, bodyWithFirstFix);
    store.dispatch(addScans({ scans: [scan], shiftId: shift.id }));
    await write;
  }
}
