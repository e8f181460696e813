import type { PositionFix } from '@/adapters/location';
import type { Schemas } from '@/data/types';
import type { AccountCore } from '@/services/account/AccountCore';
import type { QueueWriter } from '@/services/sync/types';
import type { GuardShift } from '@/store/shift';

import { v4 as generateUuid } from 'uuid';

import { createPings, MAX_PINGS_PER_BATCH } from '@/data/pings';
import { getShiftTime } from '@/services/shift/shiftTime';
import { computeDistanceM } from '@/utils/mapRegion';

export const PING_ITEM_TYPE = 'ping';

const PING_INTERVAL_MS = 60_000;
const PING_DISTANCE_M = 50;

interface ShiftReports {
  /** The position of the last ping. Null after a heartbeat, and before the first ping. */
  lastPosition: null | PositionFix;
  lastTime: number;
  shift: GuardShift;
}

/** Queues a ping every 60 s, or sooner after 50 m or when a position becomes known. */
export class PingReporter {
  private readonly pings: QueueWriter<Schemas['PingCreate']>;
  /** Undefined off shift. */
  private reports?: ShiftReports;

  constructor(private readonly core: AccountCore) {
    this.pings = core.queues.records.register(PING_ITEM_TYPE, {
      maxBatchSize: MAX_PINGS_PER_BATCH,
      async send(items, markFailed) {
        const pings = items.map(({ body, offline }) => ({ ...body, offline }));
        const { rejected } = await createPings(core.apiClient, pings);
        for (const { errorCode, index } of rejected) {
          markFailed(pings[index]?.id ?? '', errorCode);
        }
      },
      waitsForBackoff: true,
    });
  }

  /** Returns the function that stops reporting. */
  start(shift: GuardShift): () => void {
    this.reports = { lastPosition: null, lastTime: this.core.clock.getTime(), shift };
    return () => {
      this.reports = undefined;
    };
  }

  reportIfDue(): void {
    const { reports } = this;
    if (!reports) {
      return;
    }
    const now = this.core.clock.getTime();
    const { lastFix } = this.core.location;
    const fix = lastFix && now - lastFix.timestamp < PING_INTERVAL_MS ? lastFix : null;
    const { lastPosition } = reports;
    const hasMoved =
      fix && (!lastPosition || computeDistanceM(lastPosition, fix) >= PING_DISTANCE_M);
    // The absolute value keeps pings going after the clock was set back.
    if (hasMoved || Math.abs(now - reports.lastTime) >= PING_INTERVAL_MS) {
      reports.lastPosition = fix;
      reports.lastTime = now;
      void this.enqueuePing(reports, fix);
    }
  }

  private async enqueuePing(reports: ShiftReports, fix: null | PositionFix): Promise<void> {
    const { adapters } = this.core;
    const battery = await adapters.device.getBatteryLevel().catch(() => null);
    // The shift ended in the meantime, and the server would reject a later ping.
    if (this.reports !== reports) {
      return;
    }
    const body = {
      accuracyM: fix?.accuracyM ?? null,
      at: getShiftTime(reports.shift, this.core),
      battery,
      id: generateUuid(),
      lat: fix?.lat ?? null,
      lng: fix?.lng ?? null,
      shiftId: reports.shift.id,
    };
    await this.pings.enqueue({
      body,
      dependsOn: body.shiftId,
      id: body.id,
      label: 'Location update',
    });
  }
}
