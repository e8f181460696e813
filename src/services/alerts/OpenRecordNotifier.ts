import type { LocalNotification, NotificationLink } from '@/adapters/notifications';
import type { AccountCore } from '@/services/account/AccountCore';

/** For each topic. Android keeps about 25 of an app's and drops later ones, which could be an SOS. */
const MAX_NOTIFICATION_COUNT = 5;

/** `id` is the record's. */
export type RecordNotification = Pick<LocalNotification, 'body' | 'id' | 'title'>;

/** Notifies once of each open record of one topic, across restarts, and withdraws closed ones. */
export class OpenRecordNotifier {
  private knownIds: string[] = [];
  private readonly storageKey: string;

  constructor(
    private readonly core: AccountCore,
    private readonly topic: NotificationLink['topic'],
  ) {
    this.storageKey = `notifiedAlerts/${topic}`;
  }

  async restore(): Promise<void> {
    this.knownIds = (await this.core.storage.readValue<string[]>(this.storageKey)) ?? [];
  }

  /** `records` are the open ones, newest first. */
  setOpenRecords(records: RecordNotification[]): void {
    const { adapters, storage } = this.core;
    const knownIds = new Set(this.knownIds);
    const openIds = new Set(records.map(({ id }) => id));
    const newRecords = records.filter(({ id }) => !knownIds.has(id));
    // In order of arrival, latest first: one made offline arrives with an early time.
    const nextIds = [
      ...newRecords.map(({ id }) => id),
      ...this.knownIds.filter((id) => openIds.has(id)),
    ];
    const visibleIds = nextIds.slice(0, MAX_NOTIFICATION_COUNT);

    for (const id of this.knownIds.slice(0, MAX_NOTIFICATION_COUNT)) {
      if (!visibleIds.includes(id)) {
        void adapters.notifications.cancelNotification(id);
      }
    }
    for (const record of newRecords.slice(0, MAX_NOTIFICATION_COUNT)) {
      const link = { recordId: record.id, topic: this.topic };
      void adapters.notifications.showNotification({ ...record, kind: 'alert', link });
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
