import type { Site } from '@/data/sites';
import type { AccountCore, AccountService } from '@/services/account/AccountCore';
import type { OpenSos } from '@/store/sos';
import type { ShiftFields } from './SosSender';

import { v4 as generateUuid } from 'uuid';

import { defineSitesQuery } from '@/data/sites';
import { subscribeToState } from '@/store';
import { selectActiveShift } from '@/store/shift';
import { selectIsRaisedHere, selectOpenSos, setOpenSos } from '@/store/sos';

import { SosAlarm } from './SosAlarm';
import { SosReconciler } from './SosReconciler';
import { SosSender } from './SosSender';
import { SosTracker } from './SosTracker';

const STORAGE_KEY = 'openSos';
/** While an SOS is open, because the event socket may be down. */
const POLL_INTERVAL_MS = 10_000;

/** Raises and resolves a guard's SOS. It needs no shift, fix, network or valid token. */
export class SosService implements AccountService {
  readonly alarm: SosAlarm;

  private pollTimer: ReturnType<typeof setInterval> | undefined;
  private readonly reconciler: SosReconciler;
  private readonly sender: SosSender;
  private storedSos: OpenSos | undefined;
  private readonly tracker: SosTracker;

  constructor(private readonly core: AccountCore) {
    this.alarm = new SosAlarm(core);
    this.reconciler = new SosReconciler(core);
    // A push or a fix that came during the alert's request was ignored.
    this.sender = new SosSender(core, () => void this.refresh());
    this.tracker = new SosTracker(core);
  }

  async restore(): Promise<void> {
    this.storedSos = await this.core.storage.readValue<OpenSos>(STORAGE_KEY);
  }

  start(): (() => void)[] {
    const { push, refreshRequests, role, store } = this.core;
    if (role !== 'guard') {
      return [];
    }
    // The store calls its subscribers in order, so the siren starts before anything else.
    const stopFunctions = [
      ...this.alarm.start(),
      ...this.tracker.start(),
      subscribeToState(store, selectOpenSos, (sos) => this.handleOpenSosChange(sos)),
      refreshRequests.subscribe(() => void this.refresh()),
      push.onMessage(({ topic }) => {
        if (topic === 'sos') {
          void this.refresh();
        }
      }),
      () => clearInterval(this.pollTimer),
    ];
    this.resumeStoredSos();
    return stopFunctions;
  }

  raiseSos(): void {
    const { clock, store } = this.core;
    if (selectIsRaisedHere(store.getState())) {
      return;
    }
    const sos = {
      ...this.getShiftFields(),
      id: generateUuid(),
      isRaisedHere: true,
      sentAt: null,
      startedAt: clock.getIsoTime(),
    };
    store.dispatch(setOpenSos(sos));
    this.sender.enqueueAlert(sos);
  }

  resolveSos(): void {
    const { store } = this.core;
    const sos = selectOpenSos(store.getState());
    if (!sos) {
      return;
    }
    this.reconciler.markResolved([sos.id]);
    this.sender.enqueueResolution(sos.id);
    store.dispatch(setOpenSos(null));
  }

  /** Continues the SOS and the unsent items of `previous`, a stopped service that stored nothing. */
  takeOverFrom(previous: SosService): void {
    const { isAlarmPaused, openSos } = previous.core.store.getState().sos;
    // `previous` may have been unable to read the shift.
    const shiftFields = this.getShiftFields();
    if (openSos?.isRaisedHere) {
      this.core.store.dispatch(setOpenSos({ ...openSos, ...shiftFields }));
      if (isAlarmPaused) {
        this.alarm.pauseForCall();
      }
    }
    this.reconciler.markResolved(previous.sender.listResolvedAlertIds());
    this.sender.copyItemsFrom(previous.sender, shiftFields);
  }

  async refresh(): Promise<void> {
    await Promise.allSettled([this.tracker.refresh(), this.reconciler.reconcile()]);
  }

  private resumeStoredSos(): void {
    const { queues, storage, store } = this.core;
    const resolvedIds = this.sender.listResolvedAlertIds();
    this.reconciler.markResolved(resolvedIds);
    const sos = this.storedSos;
    if (!sos) {
      return;
    }
    // The app was killed between storing the resolution and removing the SOS.
    if (resolvedIds.includes(sos.id)) {
      void storage.removeValues([STORAGE_KEY]);
      return;
    }
    store.dispatch(setOpenSos(sos));
    // The app was killed between storing the SOS and storing its queue item.
    if (!sos.sentAt && !queues.sos.getItem(sos.id)) {
      this.sender.enqueueAlert(sos);
    }
  }

  private handleOpenSosChange(sos: null | OpenSos): void {
    const { storage } = this.core;
    clearInterval(this.pollTimer);
    if (sos) {
      this.pollTimer = setInterval(() => void this.refresh(), POLL_INTERVAL_MS);
      void storage.writeValue(STORAGE_KEY, sos);
    } else {
      void storage.removeValues([STORAGE_KEY]);
    }
  }

  private getShiftFields(): ShiftFields {
    const { apiClient, queryClient, store } = this.core;
    const state = store.getState();
    const shift = selectActiveShift(state);
    const sites = queryClient.getQueryData<Site[]>(defineSitesQuery(apiClient).queryKey);
    return {
      shiftId: shift?.id ?? null,
      siteId: shift?.siteId ?? state.shift.selectedSiteId ?? sites?.[0]?.id ?? null,
    };
  }
}
