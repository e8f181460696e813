import type { QueryDefinition } from '@/data/queries';
import type { AccountCore, AccountService } from '@/services/account/AccountCore';
import type { PushMessage } from '@/sockets/pushGateway';

import { QueryObserver } from '@tanstack/react-query';

import {
  defineOpenPatrolAlertsQuery,
  defineOpenResponsesQuery,
  defineOpenSosQuery,
} from '@/data/alerts';
import { subscribeToState } from '@/store';
import { setOnDuty } from '@/store/alerts';
import { buildPatrolAlert, buildResponseAlert } from '@/utils/shiftAlerts';
import { isSosUnacknowledged } from '@/utils/sosAlerts';

import { ShiftAlertNotifier } from './ShiftAlertNotifier';
import { SosRinger } from './SosRinger';

const ON_DUTY_KEY = 'onDuty';
/** One id for every incident, because Android drops notifications past its limit, even an SOS. */
const INCIDENT_NOTIFICATION_ID = 'highSeverityIncident';
const SIGNED_OUT_NOTIFICATION_ID = 'adminSignedOut';
/** The fallback for a network that blocks WebSockets. */
const POLL_INTERVAL_MS = 30_000;
const SILENCE_DURATION_MS = 60_000;

/** Tells an admin of SOS alerts, quick responses, patrol alerts and high-severity incidents. */
export class AdminAlertService implements AccountService {
  private readonly patrolAlertNotifier: ShiftAlertNotifier;
  private readonly responseNotifier: ShiftAlertNotifier;
  private readonly ringer: SosRinger;
  private stopWatchFunctions: (() => void)[] = [];

  constructor(private readonly core: AccountCore) {
    this.patrolAlertNotifier = new ShiftAlertNotifier(core, 'patrol_alert');
    this.responseNotifier = new ShiftAlertNotifier(core, 'emergency_response');
    this.ringer = new SosRinger(core);
  }

  async restore(): Promise<void> {
    const { role, storage, store } = this.core;
    if (role === 'admin') {
      store.dispatch(setOnDuty((await storage.readValue<boolean>(ON_DUTY_KEY)) ?? true));
      await Promise.all([this.patrolAlertNotifier.restore(), this.responseNotifier.restore()]);
    }
  }

  start(): (() => void)[] {
    const { adapters, role, store } = this.core;
    if (role !== 'admin') {
      return [];
    }
    if (!store.getState().session.isExpired) {
      this.startWatching();
    }
    return [
      subscribeToState(
        store,
        (state) => state.session.isExpired,
        (isExpired) => (isExpired ? this.handleExpiry() : this.startWatching()),
      ),
      () => this.stopWatching(),
      // The next user of this phone must not read this account's alerts.
      () => this.patrolAlertNotifier.withdrawNotifications(),
      () => this.responseNotifier.withdrawNotifications(),
      () => void adapters.notifications.cancelNotification(INCIDENT_NOTIFICATION_ID),
      () => void adapters.notifications.cancelNotification(SIGNED_OUT_NOTIFICATION_ID),
    ];
  }

  setOnDuty(isOnDuty: boolean): void {
    this.core.store.dispatch(setOnDuty(isOnDuty));
    void this.core.storage.writeValue(ON_DUTY_KEY, isOnDuty);
    this.claimForegroundService(isOnDuty);
  }

  /** Pauses the ringing until the app is in front again. Rejects on a device that cannot call. */
  async callGuard(phoneNumber: string): Promise<void> {
    this.ringer.pauseForCall();
    await this.core.adapters.device.callPhoneNumber(phoneNumber).catch((error) => {
      this.ringer.resumeRinging();
      throw error;
    });
  }

  /** For an admin whose acknowledgement cannot reach the server. */
  silenceAlarm(): void {
    this.ringer.pauseRinging(SILENCE_DURATION_MS);
  }

  private startWatching(): void {
    const { adapters, apiClient, push, store } = this.core;
    this.stopWatchFunctions = [
      this.watchQuery(defineOpenSosQuery(apiClient), (alerts) =>
        this.ringer.setAlerts(alerts.filter(isSosUnacknowledged)),
      ),
      this.watchQuery(defineOpenResponsesQuery(apiClient), (responses) =>
        this.responseNotifier.setAlerts(responses.map(buildResponseAlert)),
      ),
      this.watchQuery(defineOpenPatrolAlertsQuery(apiClient), (alerts) =>
        this.patrolAlertNotifier.setAlerts(alerts.map(buildPatrolAlert)),
      ),
      push.onMessage((message) => this.notifyOfIncident(message)),
    ];
    this.claimForegroundService(store.getState().alerts.isOnDuty);
    void adapters.notifications.cancelNotification(SIGNED_OUT_NOTIFICATION_ID);
  }

  private stopWatching(): void {
    this.stopWatchFunctions.splice(0).forEach((stop) => stop());
    this.ringer.setAlerts([]);
    this.claimForegroundService(false);
  }

  /** The sign-in screen has no Acknowledge button, so the phone stops ringing and says why. */
  private handleExpiry(): void {
    this.stopWatching();
    void this.core.adapters.notifications.showNotification({
      body: 'Sign in again to get SOS alerts on this phone.',
      id: SIGNED_OUT_NOTIFICATION_ID,
      kind: 'alert',
      title: 'You were signed out',
    });
  }

  /**
   * Calls `onData` with each changed reply. An observed query is active, so ConnectionService
   * refetches it on every push of its topic, on reconnect and when the app comes to the front.
   */
  private watchQuery<Data>(query: QueryDefinition<Data>, onData: (data: Data) => void): () => void {
    const observer = new QueryObserver(this.core.queryClient, {
      ...query,
      refetchInterval: POLL_INTERVAL_MS,
      refetchIntervalInBackground: true,
    });
    let previousData: Data | undefined;
    return observer.subscribe(({ data, dataUpdatedAt }) => {
      if (dataUpdatedAt > 0 && data !== undefined && data !== previousData) {
        previousData = data;
        onData(data);
      }
    });
  }

  private notifyOfIncident({ isAlert, recordId, topic }: PushMessage): void {
    if (topic === 'incident' && isAlert) {
      void this.core.adapters.notifications.showNotification({
        body: 'A guard has filed a report that needs your review.',
        id: INCIDENT_NOTIFICATION_ID,
        kind: 'alert',
        link: { recordId, topic },
        title: 'High-severity incident',
      });
    }
  }

  private claimForegroundService(isClaimed: boolean): void {
    const notification = {
      body: 'This phone rings when a guard raises an SOS.',
      title: 'On duty',
      usesLocation: false,
    };
    this.core.foregroundService.setClaim('onDuty', isClaimed ? notification : null);
  }
}
