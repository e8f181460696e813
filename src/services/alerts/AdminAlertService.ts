import type { IncidentListItem } from '@/data/incidents';
import type { QueryDefinition } from '@/data/queries';
import type { AccountCore, AccountService } from '@/services/account/AccountCore';
import type { ShiftAlert } from '@/utils/shiftAlerts';
import type { RecordNotification } from './OpenRecordNotifier';

import { QueryObserver } from '@tanstack/react-query';

import {
  defineOpenPatrolAlertsQuery,
  defineOpenResponsesQuery,
  defineOpenSosQuery,
  defineUrgentIncidentsQuery,
} from '@/data/alerts';
import { subscribeToState } from '@/store';
import { setOnDuty } from '@/store/alerts';
import { buildPatrolAlert, buildResponseAlert } from '@/utils/shiftAlerts';
import { isSosUnacknowledged } from '@/utils/sosAlerts';

import { OpenRecordNotifier } from './OpenRecordNotifier';
import { SosRinger } from './SosRinger';

const ON_DUTY_KEY = 'onDuty';
const SIGNED_OUT_NOTIFICATION_ID = 'adminSignedOut';
/** The fallback for a network that blocks WebSockets. */
const POLL_INTERVAL_MS = 30_000;
const SILENCE_DURATION_MS = 60_000;

function describeAlert({ detail, label, record }: ShiftAlert): RecordNotification {
  return {
    body: detail ? `${record.siteName}: ${detail}` : record.siteName,
    id: record.id,
    title: `${label}: ${record.guardName}`,
  };
}

function describeIncident({ id, siteName, title }: IncidentListItem): RecordNotification {
  return { body: `${siteName}: ${title}`, id, title: 'High-severity incident' };
}

/** Tells an admin of SOS alerts, quick responses, patrol alerts and high-severity incidents. */
export class AdminAlertService implements AccountService {
  private readonly notifiers: Record<
    'incidents' | 'patrolAlerts' | 'responses',
    OpenRecordNotifier
  >;
  private readonly ringer: SosRinger;
  private stopWatchFunctions: (() => void)[] = [];

  constructor(private readonly core: AccountCore) {
    this.notifiers = {
      incidents: new OpenRecordNotifier(core, 'incident'),
      patrolAlerts: new OpenRecordNotifier(core, 'patrol_alert'),
      responses: new OpenRecordNotifier(core, 'emergency_response'),
    };
    this.ringer = new SosRinger(core);
  }

  async restore(): Promise<void> {
    const { role, storage, store } = this.core;
    if (role === 'admin') {
      store.dispatch(setOnDuty((await storage.readValue<boolean>(ON_DUTY_KEY)) ?? true));
      await Promise.all(Object.values(this.notifiers).map((notifier) => notifier.restore()));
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
      () => Object.values(this.notifiers).forEach((notifier) => notifier.withdrawNotifications()),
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
    const { adapters, apiClient, store } = this.core;
    const { notifiers } = this;
    this.stopWatchFunctions = [
      this.watchQuery(defineOpenSosQuery(apiClient), (alerts) =>
        this.ringer.setAlerts(alerts.filter(isSosUnacknowledged)),
      ),
      this.watchQuery(defineOpenResponsesQuery(apiClient), (responses) =>
        notifiers.responses.setOpenRecords(responses.map(buildResponseAlert).map(describeAlert)),
      ),
      this.watchQuery(defineOpenPatrolAlertsQuery(apiClient), (alerts) =>
        notifiers.patrolAlerts.setOpenRecords(alerts.map(buildPatrolAlert).map(describeAlert)),
      ),
      this.watchQuery(defineUrgentIncidentsQuery(apiClient), (incidents) =>
        notifiers.incidents.setOpenRecords(incidents.map(describeIncident)),
      ),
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

  private claimForegroundService(isClaimed: boolean): void {
    const notification = {
      body: 'This phone rings when a guard raises an SOS.',
      title: 'On duty',
      usesLocation: false,
    };
    this.core.foregroundService.setClaim('onDuty', isClaimed ? notification : null);
  }
}
