import type { PositionFix } from '@/adapters/location';
import type { Checkpoint } from '@/data/checkpoints';
import type { AccountCore } from '@/services/account/AccountCore';
import type { QueueBodies, QueueItem, QueueWriter } from '@/services/sync/types';
import type { GuardShift } from '@/store/shift';
import type { ShiftScan } from '@/utils/patrolProgress';

import { v4 as generateUuid } from 'uuid';

import { getErrorCode } from '@/data/ApiError';
import { defineCheckpointsQuery } from '@/data/checkpoints';
import { createScan } from '@/data/scans';
import { addScans, removeScan, selectActiveShift } from '@/store/shift';
import { findCheckpointByCode, findRecentScan, isCodeOfSite } from '@/utils/scanRules';
import { awaitWithTimeout } from '@/utils/timeouts';

import { getShiftTime } from './shiftTime';

const FIRST_FIX_TIMEOUT_MS = 15_000;
const CHECKPOINT_REFETCH_TIMEOUT_MS = 4000;

type QueuedScan = QueueBodies['scan'];

export type ScanOutcome =
  | { checkpoint: Checkpoint; kind: 'duplicate' | 'logged'; scannedAt: string }
  | { kind: 'unknown' }
  /** The code names the shift's site, is not in the cache, and the refetch failed. */
  | { kind: 'unverified' };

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
  /** The last scan of each checkpoint, because the two-minute rule spans shifts. */
  private readonly lastScansByCheckpointId = new Map<string, ShiftScan>();
  private readonly scans: QueueWriter<QueuedScan>;

  constructor(private readonly core: AccountCore) {
    this.scans = core.queues.records.register('scan', {
      onDiscarded: ({ body }) => this.removeLocalScan(body),
      onFailed: ({ body }) => this.removeLocalScan(body),
      send: ([item]) => this.sendScan(item),
    });
  }

  async recordScan(qrPayload: string): Promise<ScanOutcome> {
    const { store } = this.core;
    const siteId = selectActiveShift(store.getState())?.siteId;
    if (!siteId) {
      return { kind: 'unknown' };
    }
    // The checkpoint may be new, or its code replaced.
    const needsRefetch = !this.findCheckpoint(siteId, qrPayload) && isCodeOfSite(qrPayload, siteId);
    if (needsRefetch && !(await this.refetchCheckpoints(siteId))) {
      return { kind: 'unverified' };
    }
    const checkpoint = this.findCheckpoint(siteId, qrPayload);
    const shift = selectActiveShift(store.getState());
    if (!shift || !checkpoint) {
      return { kind: 'unknown' };
    }
    const scannedAt = getShiftTime(shift, this.core);
    const knownScans = [...shift.scans, ...this.lastScansByCheckpointId.values()];
    const recentScan = findRecentScan(knownScans, checkpoint.id, scannedAt);
    if (recentScan) {
      return { checkpoint, kind: 'duplicate', scannedAt: recentScan.scannedAt };
    }
    await this.enqueueScan(shift, checkpoint, qrPayload, scannedAt);
    return { checkpoint, kind: 'logged', scannedAt };
  }

  private findCheckpoint(siteId: string, qrPayload: string): Checkpoint | undefined {
    const { apiClient, queryClient } = this.core;
    const { queryKey } = defineCheckpointsQuery(apiClient, siteId);
    return findCheckpointByCode(queryClient.getQueryData(queryKey) ?? [], qrPayload);
  }

  /** Resolves to false when the request fails or times out. */
  private async refetchCheckpoints(siteId: string): Promise<boolean> {
    const { apiClient, queryClient } = this.core;
    const query = defineCheckpointsQuery(apiClient, siteId);
    const refetch = queryClient
      .fetchQuery({ ...query, retry: false, staleTime: 0 })
      .catch(() => undefined);
    return (await awaitWithTimeout(refetch, CHECKPOINT_REFETCH_TIMEOUT_MS)) !== undefined;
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
    this.lastScansByCheckpointId.set(checkpoint.id, scan);
    await write;
  }

  private async sendScan({ body, offline }: QueueItem<QueuedScan>): Promise<void> {
    const { apiClient, store } = this.core;
    const { checkpointId, ...request } = body;
    try {
      await createScan(apiClient, { ...request, offline });
    } catch (error) {
      if (getErrorCode(error) !== 'duplicate_scan') {
        throw error;
      }
      // The server keeps only the other scan. If that is of this shift, a refresh adds it.
      this.removeLocalScan(body);
      return;
    }
    // Counts a scan again that had failed and was retried.
    store.dispatch(addScans({ scans: [{ ...request, checkpointId }], shiftId: body.shiftId }));
  }

  private removeLocalScan({ checkpointId, id }: ShiftScan): void {
    this.core.store.dispatch(removeScan(id));
    if (this.lastScansByCheckpointId.get(checkpointId)?.id === id) {
      this.lastScansByCheckpointId.delete(checkpointId);
    }
  }
}
