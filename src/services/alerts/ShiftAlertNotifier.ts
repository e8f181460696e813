import type { AccountCore } from '@/services/account/AccountCore';
import type { ShiftAlert } from '@/utils/shiftAlerts';

/** Android keeps about 25 notifications an app and drops later ones, which could be an SOS. */
const MAX_NOTIFICATION_COUNT = 5;

/** Notifies once of each open alert of one topic, across restarts, and withdraws closed ones. */
export class ShiftAlertNotifier {
  private knownIds: string[] = [];
  private readonly storageKey: string;

  constructor(
    private readonly core: AccountCore,
    topic: ShiftAlert['topic'],
  ) {
    this.storageKey = `notifiedAlerts/${topic}`;
  }

  async restore(): Promise<void> {
    this.knownIds = (await this.core.storage.readValue<string[]>(this.storageKey)) ?? [];
  }

  /** `alerts` are the open ones, newest first. */
  setAlerts(alerts: ShiftAlert[]): void {
    const { adapters, storage } = this.core;
    const knownIds = new Set(this.knownIds);
    const openIds = new Set(alerts.map(({ record }) => record.id));
    const newAlerts = alerts.filter(({ record }) => !knownIds.has(record.id));
    // In order of arrival, latest first: one made offline arrives with an early time.
    const nextIds = [
      ...newAlerts.map(({ record }) => record.id),
      ...this.knownIds.filter((id) => openIds.has(id)),
    ];
    const visibleIds = nextIds.slice(0, MAX_NOTIFICATION_COUNT);

    for (const id of this.knownIds.slice(0, MAX_NOTIFICATION_COUNT)) {
      if (!visibleIds.includes(id)) {
        void adapters.notifications.cancelNotification(id);
      }
    }
    for (const { detail, label, record, topic } of newAlerts.slice(0, MAX_NOTIFICATION_COUNT)) {
      void adapters.notifications.showNotification({
        body: detail ? `${record.siteName}: ${detail}` : record.siteName,
        id: record.id,
        kind: 'alert',
        link: { recordId: record.id, topic },
        title: `${label}: ${record.guardName}`,
      });
    }
    this.knownIds = nextIds;
    void storage.writeValue(this.storageKey, nextIds);
  }

  withdrawNotifications(): void {
    for (const id of this.knownIds.slice(0, MAX_NOTIFICATION_COUNT)) {
      void this.core.adapters.notifications.cancelNotification(id);
    }
  }
}
