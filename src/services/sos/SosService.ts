import type { Site } from '@/data/sites';
import type { AccountCore, AccountService } from '@/services/account/AccountCore';
import type { QueueBodies, QueueItem, QueueWriter } from '@/services/sync/types';
import type { OpenSos } from '@/store/sos';

import { v4 as generateUuid } from 'uuid';

import { defineSitesQuery } from '@/data/sites';
import { createSos, defineSosQuery, fetchOwnOpenAlerts, resolveSos } from '@/data/sos';
import { subscribeToState } from '@/store';
import { selectActiveShift } from '@/store/shift';
import { selectOpenSos, setOpenSos, setSosSent } from '@/store/sos';

import { SosAlarm } from './SosAlarm';
import { SosTracker } from './SosTracker';

const STORAGE_KEY = 'openSos';
/** While an SOS is open, because the event socket may be down. */
const POLL_INTERVAL_MS = 10_000;

type SosRequest = QueueBodies['sos'];

/** Raises and resolves a guard's SOS. It needs no shift, fix, network or valid token. */
export class SosService implements AccountService {
  readonly alarm: SosAlarm;

  private readonly alerts: QueueWriter<SosRequest>;
  private pollTimer: ReturnType<typeof setInterval> | undefined;
  private readonly resolutions: QueueWriter<QueueBodies['sosResolution']>;
  /** The server lists an alert as open until its resolution has arrived. */
  private readonly resolvedIds = new Set<string>();
  private storedSos: OpenSos | undefined;
  private readonly tracker: SosTracker;

  constructor(private readonly core: AccountCore) {
    this.alarm = new SosAlarm(core);
    this.tracker = new SosTracker(core);
    this.alerts = core.queues.sos.register('sos', { send: ([item]) => this.sendAlert(item) });
    this.resolutions = core.queues.sos.register('sosResolution', {
      send: ([{ body }]) => resolveSos(core.apiClient, body.alertId, body.resolvedAt),
    });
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
      subscribeToState(store, selectOpenSos, (sos) => this.handleChange(sos)),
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
    const state = store.getState();
    if (state.sos.openSos?.isRaisedHere) {
      return;
    }
    const shift = selectActiveShift(state);
    const sos = {
      id: generateUuid(),
      isRaisedHere: true,
      sentAt: null,
      shiftId: shift?.id ?? null,
      siteId: shift?.siteId ?? state.shift.selectedSiteId ?? this.getFirstSiteId(),
      startedAt: clock.getIsoTime(),
    };
    store.dispatch(setOpenSos(sos));
    this.enqueueAlert(sos);
  }

  resolveSos(): void {
    const { clock, store } = this.core;
    const sos = selectOpenSos(store.getState());
    if (!sos) {
      return;
    }
    this.resolvedIds.add(sos.id);
    void this.resolutions.enqueue({
      body: { alertId: sos.id, resolvedAt: clock.getIsoTime() },
      dependsOn: sos.id,
      id: `${sos.id}:resolution`,
      label: "SOS: I'm safe",
    });
    store.dispatch(setOpenSos(null));
  }

  /** A failure changes nothing: only the server's word that it is resolved ends an SOS. */
  async refresh(): Promise<void> {
    const sos = selectOpenSos(this.core.store.getState());
    await Promise.allSettled([
      this.tracker.refresh(),
      sos ? this.closeIfResolved(sos) : this.loadRemoteAlert(),
    ]);
  }

  private resumeStoredSos(): void {
    const { queues, storage, store } = this.core;
    this.resolutions.getItems().forEach(({ body }) => this.resolvedIds.add(body.alertId));
    const sos = this.storedSos;
    if (!sos) {
      return;
    }
    // The app was killed between storing the resolution and removing the SOS.
    if (this.resolvedIds.has(sos.id)) {
      void storage.removeValues([STORAGE_KEY]);
      return;
    }
    store.dispatch(setOpenSos(sos));
    // The app was killed between storing the SOS and storing its queue item.
    if (!sos.sentAt && !queues.sos.getItem(sos.id)) {
      this.enqueueAlert(sos);
    }
  }

  private handleChange(sos: null | OpenSos): void {
    const { storage } = this.core;
    clearInterval(this.pollTimer);
    if (sos) {
      this.pollTimer = setInterval(() => void this.refresh(), POLL_INTERVAL_MS);
      void storage.writeValue(STORAGE_KEY, sos);
    } else {
      void storage.removeValues([STORAGE_KEY]);
    }
  }

  private enqueueAlert({ id, shiftId, siteId, startedAt }: OpenSos): void {
    const body = { id, shiftId, siteId, startedAt, ...this.getPositionFields() };
    void this.alerts.enqueue({ body, id, label: 'SOS' });
    // The request does not wait for the item to be stored.
    this.core.queues.sos.flush();
  }

  private async sendAlert({ body, id, offline }: QueueItem<SosRequest>): Promise<void> {
    const { apiClient, queryClient, store } = this.core;
    // The e-mail holds this position, and the guard may have moved while the SOS was queued.
    const isOpen = selectOpenSos(store.getState())?.id === id;
    const position = isOpen ? this.getPositionFields() : {};
    const alert = await createSos(apiClient, { ...body, ...position, offline });
    queryClient.setQueryData(defineSosQuery(apiClient, id).queryKey, alert);
    store.dispatch(setSosSent({ id, sentAt: alert.receivedAt }));
    // A push or a fix that came during the request was ignored.
    void this.refresh();
  }

  private async closeIfResolved({ id, sentAt }: OpenSos): Promise<void> {
    const { apiClient, queryClient, store } = this.core;
    if (!sentAt) {
      return;
    }
    const alert = await queryClient.fetchQuery({ ...defineSosQuery(apiClient, id), staleTime: 0 });
    if (alert.state === 'resolved' && selectOpenSos(store.getState())?.id === id) {
      this.resolvedIds.add(id);
      store.dispatch(setOpenSos(null));
    }
  }

  /** Shows an SOS raised on another phone, so that the guard can resolve it here. */
  private async loadRemoteAlert(): Promise<void> {
    const { apiClient, store } = this.core;
    const alerts = await fetchOwnOpenAlerts(apiClient);
    const alert = alerts.find(({ id }) => !this.resolvedIds.has(id));
    if (alert && !selectOpenSos(store.getState())) {
      const { id, receivedAt: sentAt, shiftId, siteId, startedAt } = alert;
      store.dispatch(setOpenSos({ id, isRaisedHere: false, sentAt, shiftId, siteId, startedAt }));
    }
  }

  private getFirstSiteId(): null | string {
    const { apiClient, queryClient } = this.core;
    return queryClient.getQueryData<Site[]>(defineSitesQuery(apiClient).queryKey)?.[0]?.id ?? null;
  }

  private getPositionFields(): Pick<SosRequest, 'lat' | 'lng' | 'positionAt'> {
    const fix = this.core.location.lastFix;
    return fix
      ? { lat: fix.lat, lng: fix.lng, positionAt: new Date(fix.timestamp).toISOString() }
      : {};
  }
}
