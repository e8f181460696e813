import type {
  LocalNotification,
  NotificationLink,
  NotificationsAdapter,
  OngoingNotification,
} from '@/adapters/notifications';

import { Emitter } from '@/utils/Emitter';

export class FakeNotifications implements NotificationsAdapter {
  ongoingNotification: null | OngoingNotification = null;
  /** The notifications in the shade, oldest first. */
  visibleNotifications: LocalNotification[] = [];
  private readonly presses = new Emitter<[NotificationLink]>();

  readonly subscribeToPresses = this.presses.subscribe;

  async cancelNotification(id: string): Promise<void> {
    this.visibleNotifications = this.visibleNotifications.filter((other) => other.id !== id);
  }

  async setOngoingNotification(notification: null | OngoingNotification): Promise<void> {
    this.ongoingNotification = notification;
  }

  async showNotification(notification: LocalNotification): Promise<void> {
    const others = this.visibleNotifications.filter((other) => other.id !== notification.id);
    this.visibleNotifications = [...others, notification];
  }

  pressLatestNotification(): void {
    const link = this.visibleNotifications.at(-1)?.link;
    if (link) {
      this.presses.emit(link);
    }
  }
}
