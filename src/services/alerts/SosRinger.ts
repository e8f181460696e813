import type { SosAlert } from '@/data/sos';
import type { AccountCore } from '@/services/account/AccountCore';

import { CallPause } from '@/services/device/CallPause';
import { formatSosLocation } from '@/utils/sosAlerts';

/** A fixed id, so that a launch can cancel the notification that a killed process left. */
const NOTIFICATION_ID = 'adminSos';
const MAX_CALL_PAUSE_MS = 5 * 60_000;

/** Rings an admin's phone, and shows the full-screen notification, while it is given alerts. */
export class SosRinger {
  private alertIds: string[] = [];
  private readonly callPause = new CallPause(() => this.resumeRinging());
  private pauseTimer: ReturnType<typeof setTimeout> | undefined;
  private releaseFocus: (() => void) | null = null;

  constructor(private readonly core: AccountCore) {}

  /** `alerts` are the unacknowledged ones, newest first. A new one ends a pause. */
  setAlerts(alerts: SosAlert[]): void {
    const { notifications } = this.core.adapters;
    const hasNewAlert = alerts.some(({ id }) => !this.alertIds.includes(id));
    const hasChanged = hasNewAlert || alerts.length !== this.alertIds.length;
    this.alertIds = alerts.map(({ id }) => id);

    const [newestAlert] = alerts;
    if (hasNewAlert || !newestAlert) {
      this.resumeRinging();
    }
    if (!newestAlert) {
      void notifications.cancelNotification(NOTIFICATION_ID);
    } else if (hasChanged) {
      const suffix = alerts.length > 1 ? ` and ${alerts.length - 1} more` : '';
      void notifications.showNotification({
        body: formatSosLocation(newestAlert),
        id: NOTIFICATION_ID,
        kind: 'alarm',
        link: { recordId: newestAlert.id, topic: 'sos' },
        title: `SOS: ${newestAlert.guardName}${suffix}`,
      });
    }
  }

  pauseRinging(durationMs: number): void {
    clearTimeout(this.pauseTimer);
    this.pauseTimer = setTimeout(() => this.resumeRinging(), durationMs);
    this.stopSound();
  }

  pauseForCall(): void {
    this.pauseRinging(MAX_CALL_PAUSE_MS);
    this.callPause.start();
  }

  /** Ends a pause. The phone then rings if there is an alert. */
  resumeRinging(): void {
    clearTimeout(this.pauseTimer);
    this.callPause.cancel();
    if (this.alertIds.length > 0) {
      this.startSound();
    } else {
      this.stopSound();
    }
  }

  private startSound(): void {
    const { adapters, audioFocus } = this.core;
    this.releaseFocus ??= audioFocus.acquireFocus('alarm', () => this.stopSound());
    adapters.alarm.startAlarm();
  }

  private stopSound(): void {
    if (this.releaseFocus) {
      this.core.adapters.alarm.stopAlarm();
      this.releaseFocus();
      this.releaseFocus = null;
    }
  }
}
