import type { Schemas } from '@/data/types';
import type { AccountCore } from '@/services/account/AccountCore';
import type { QueueBodies, QueueItem, QueueWriter } from '@/services/sync/types';

import { v4 as generateUuid } from 'uuid';

import { createResponse, defineLatestResponseQuery } from '@/data/responses';
import { getShiftTime } from '@/services/shift/shiftTime';
import { selectActiveShift } from '@/store/shift';
import { RESPONSE_PRESETS } from '@/utils/responsePresets';

export type QueuedResponse = QueueItem<QueueBodies['quickResponse']>;

/** Queues a guard's quick response with the last known position. It never waits for a fix. */
export class QuickResponseService {
  private readonly responses: QueueWriter<QueuedResponse['body']>;

  constructor(private readonly core: AccountCore) {
    const { apiClient, queryClient, queues } = core;
    const latestQuery = defineLatestResponseQuery(apiClient);
    this.responses = queues.records.register('quickResponse', {
      async send([{ body, offline }]) {
        const response = await createResponse(apiClient, { ...body, offline });
        // Cached before the item leaves the queue, so Home goes straight from queued to sent.
        queryClient.setQueryData(latestQuery.queryKey, response);
        void queryClient.invalidateQueries({ queryKey: latestQuery.queryKey });
      },
    });
  }

  /** Queues nothing when there is no active shift. */
  async sendResponse(preset: Schemas['ResponsePreset'], note: string): Promise<void> {
    const { location, store } = this.core;
    const shift = selectActiveShift(store.getState());
    if (!shift) {
      return;
    }
    const fix = location.lastFix;
    const body = {
      id: generateUuid(),
      lat: fix?.lat ?? null,
      lng: fix?.lng ?? null,
      note: note || null,
      positionAt: fix && new Date(fix.timestamp).toISOString(),
      preset,
      sentAt: getShiftTime(shift, this.core),
      shiftId: shift.id,
    };
    const label = `Quick response: ${RESPONSE_PRESETS[preset].label}`;
    // A scan that waits for a fix would hold back the response, because the queue is ordered.
    location.cancelWaits();
    await this.responses.enqueue({ body, dependsOn: shift.id, id: body.id, label });
  }
}
