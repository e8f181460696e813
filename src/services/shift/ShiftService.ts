import type { Site } from '@/data/sites';
import type { AccountCore, AccountService } from '@/services/account/AccountCore';
import type { QueueBodies, QueueWriter } from '@/services/sync/types';
import type { GuardShift, ShiftState } from '@/store/shift';

import { v4 as generateUuid } from 'uuid';

import { defineCheckpointsQuery } from '@/data/checkpoints';
import { fetchShiftScans } from '@/data/scans';
import { endShift, fetchLatestShift, startShift } from '@/data/shifts';
import { defineSitesQuery } from '@/data/sites';
import { subscribeToState } from '@/store';
import {
  addScans,
  restoreShiftState,
  selectActiveShift,
  setLatestShift,
  setShiftEnd,
} from '@/store/shift';
import { Emitter } from '@/utils/Emitter';

import { getShiftTime } from './shiftTime';

const STORAGE_KEY = 'shift';

function getEndItemId(shiftId: string): string {
  return `${shiftId}:end`;
}

/** Starts and ends a guard's shift with or without a network, and follows the server's changes. */
export class ShiftService implements AccountService {
  /** Emits the ended shift when tracking stops without an action of the guard on this phone. */
  readonly imposedEnds = new Emitter<[GuardShift]>();

  private readonly ends: QueueWriter<QueueBodies['shiftEnd']>;
  /** A refresh came while the local shift's start or end was unsent, so the server's was not read. */
  private isReconciliationDeferred = false;
  private releaseWatch?: () => void;
  private readonly starts: QueueWriter<QueueBodies['shiftStart']>;

  constructor(private readonly core: AccountCore) {
    const { apiClient, queues, store } = core;
    this.starts = queues.records.register('shiftStart', {
      onDelivered: () => this.runDeferredReconciliation(),
      onDiscarded: ({ id }) => {
        if (store.getState().shift.latestShift?.id === id) {
          store.dispatch(setLatestShift(null));
        }
        this.runDeferredReconciliation();
      },
      send: ([{ body, offline }]) => startShift(apiClient, { ...body, offline }),
    });
    this.ends = queues.records.register('shiftEnd', {
      onDelivered: () => this.runDeferredReconciliation(),
      onDiscarded: () => this.runDeferredReconciliation(),
      send: ([{ body }]) => endShift(apiClient, body.shiftId, body.endedAt),
    });
  }

  async restore(): Promise<void> {
    const state = await this.core.storage.readValue<ShiftState>(STORAGE_KEY);
    if (state) {
      this.core.store.dispatch(restoreShiftState(state));
    }
  }

  start(): (() => void)[] {
    const { push, refreshRequests, role, storage, store } = this.core;
    if (role !== 'guard') {
      return [];
    }
    this.updateWatch();
    return [
      subscribeToState(
        store,
        (state) => state.shift,
        (state) => {
          void storage.writeValue(STORAGE_KEY, state);
          this.updateWatch();
        },
      ),
      refreshRequests.subscribe(() => void this.refresh()),
      push.onMessage(({ topic }) => {
        if (topic === 'shift' || topic === 'site') {
          void this.refresh();
        }
      }),
      () => this.releaseWatch?.(),
    ];
  }

  async startShift(siteId: string): Promise<void> {
    const { apiClient, clock, queryClient, store } = this.core;
    if (selectActiveShift(store.getState())) {
      return;
    }
    const sites = queryClient.getQueryData<Site[]>(defineSitesQuery(apiClient).queryKey);
    const roundIntervalMinutes =
      sites?.find(({ id }) => id === siteId)?.roundIntervalMinutes ?? null;
    const body = {
      id: generateUuid(),
      roundIntervalMinutes,
      siteId,
      startedAt: clock.getIsoTime(),
    };
    const write = this.starts.enqueue({ body, id: body.id, label: 'Shift start' });
    store.dispatch(setLatestShift({ ...body, endedAt: null, scans: [] }));
    await write;
  }

  /** Ends the active shift, if there is one, at `endedAt` or else now. */
  async endShift(endedAt?: string): Promise<void> {
    const { store } = this.core;
    const shift = selectActiveShift(store.getState());
    if (!shift) {
      return;
    }
    const body = { endedAt: endedAt ?? getShiftTime(shift, this.core), shiftId: shift.id };
    const write = this.ends.enqueue({
      body,
      dependsOn: shift.id,
      id: getEndItemId(shift.id),
      label: 'Shift end',
    });
    store.dispatch(setShiftEnd(body.endedAt));
    await write;
  }

  /** Ends the active shift, if there is one, at a time that the 14-hour limit or the server set. */
  async applyImposedEnd(endedAt: string): Promise<void> {
    const shift = selectActiveShift(this.core.store.getState());
    if (shift) {
      const write = this.endShift(endedAt);
      this.imposedEnds.emit({ ...shift, endedAt });
      await write;
    }
  }

  /** Ends the active shift, if there is one, and starts another at the latest shift's site. */
  async startNextShift(): Promise<void> {
    const shift = this.core.store.getState().shift.latestShift;
    if (shift) {
      await Promise.all([this.endShift(), this.startShift(shift.siteId)]);
    }
  }

  /** A failure leaves the saved state in place until the next refresh request. */
  async refresh(): Promise<void> {
    await Promise.allSettled([this.prefetchCheckpoints(), this.reconcileShift()]);
  }

  /** Every site's codes are cached, so that a shift can start at any of them with no network. */
  private async prefetchCheckpoints(): Promise<void> {
    const { apiClient, queryClient } = this.core;
    const sites = await queryClient.fetchQuery(defineSitesQuery(apiClient));
    await Promise.all(
      sites.map(({ id }) => queryClient.prefetchQuery(defineCheckpointsQuery(apiClient, id))),
    );
  }

  private isUnsent(shiftId: string): boolean {
    const { records } = this.core.queues;
    return Boolean(records.getItem(shiftId) ?? records.getItem(getEndItemId(shiftId)));
  }

  private runDeferredReconciliation(): void {
    if (this.isReconciliationDeferred) {
      void this.refresh();
    }
  }

  /** Resumes a shift started on another phone, and follows an end that the server imposed. */
  private async reconcileShift(): Promise<void> {
    const { apiClient, clock, store } = this.core;
    const localShift = store.getState().shift.latestShift;
    this.isReconciliationDeferred = localShift !== null && this.isUnsent(localShift.id);
    if (this.isReconciliationDeferred) {
      return;
    }
    const serverShift = await fetchLatestShift(apiClient);
    if (!serverShift) {
      return;
    }
    const { endedAt, id, roundIntervalMinutes, siteId, startedAt } = serverShift;
    if (id !== localShift?.id && endedAt && Date.parse(startedAt) > clock.getTime()) {
      // A wrong clock stamped its start, so it only sorts as the latest.
      return;
    }
    const scans = await fetchShiftScans(apiClient, id);
    if (store.getState().shift.latestShift?.id !== localShift?.id) {
      return;
    }
    if (localShift?.id !== id) {
      this.replaceShift({ endedAt, id, roundIntervalMinutes, scans: [], siteId, startedAt });
    } else if (endedAt) {
      await this.applyImposedEnd(endedAt);
    }
    store.dispatch(addScans({ scans, shiftId: id }));
  }

  private replaceShift(serverShift: GuardShift): void {
    const { store } = this.core;
    const wasOnShift = selectActiveShift(store.getState()) !== null;
    store.dispatch(setLatestShift(serverShift));
    if (wasOnShift && serverShift.endedAt) {
      this.imposedEnds.emit(serverShift);
    }
  }

  private updateWatch(): void {
    if (selectActiveShift(this.core.store.getState())) {
      this.releaseWatch ??= this.core.location.acquireWatch();
    } else {
      this.releaseWatch?.();
      this.releaseWatch = undefined;
    }
  }
}
