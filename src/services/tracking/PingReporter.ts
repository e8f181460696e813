import type { PositionFix } from '@/adapters/location';
import type { AccountCore } from '@/services/account/AccountCore';
import type { QueueBodies, QueueWriter } from '@/services/sync/types';
import type { GuardShift } from '@/store/shift';

import { v4 as generateUuid } from 'uuid';

import { createPings, MAX_PINGS_PER_BATCH } from '@/data/pings';
import { getShiftTime } from '@/services/shift/shiftTime';
import { computeDistanceM } from '@/utils/distances';

const PING_INTERVAL_MS = 60_000;
const PING_DISTANCE_M = 50;

interface PingState {
  /** The position of the last ping. Null after a heartbeat, and before the first ping. */
  lastPosition: null | PositionFix;
  lastTime: number;
  shift: GuardShift;
}

/** Queues a ping every 60 s, or sooner after 50 m or when a position becomes known. */
export class PingReporter {
  private readonly pings: QueueWriter<QueueBodies['ping']>;
  /** Undefined off shift. */
  private state?: PingState;

  constructor(private readonly core: AccountCore) {
    this.pings = core.queues.records.register('ping', {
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
    this.state = { lastPosition: null, lastTime: this.core.clock.getTime(), shift };
    return () => {
      this.state = undefined;
    };
  }

  reportIfDue(): void {
    const { state } = this;
    if (!state) {
      return;
    }
    const now = this.core.clock.getTime();
    const { lastFix } = this.core.location;
    // Both durations are absolute, because the clock may have been set back.
    const fix = lastFix && Math.abs(now - lastFix.timestamp) < PING_INTERVAL_MS ? lastFix : null;
    const { lastPosition } = state;
    const hasMoved =
      fix && (!lastPosition || computeDistanceM(lastPosition, fix) >= PING_DISTANCE_M);
    if (hasMoved || Math.abs(now - state.lastTime) >= PING_INTERVAL_MS) {
      state.lastPosition = fix;
      state.lastTime = now;
      void this.enqueuePing(state, fix);
    }
  }

  private async enqueuePing(state: PingState, fix: null | PositionFix): Promise<void> {
    const { adapters } = this.core;
    const battery = await adapters.device.getBatteryLevel().catch(() => null);
    // The shift ended in the meantime, and the server would reject a later ping.
    if (this.state !== state) {
      return;
    }
    const body = {
      accuracyM: fix?.accuracyM ?? null,
      at: getShiftTime(state.shift, this.core),
      battery,
      id: generateUuid(),
      lat: fix?.lat ?? null,
      lng: fix?.lng ?? null,
      shiftId: state.shift.id,
    };
    await this.pings.enqueue({
      body,
      dependsOn: body.shiftId,
      id: body.id,
      label: 'Location update',
    });
  }
}
