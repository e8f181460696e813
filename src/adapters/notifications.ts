import type { Schemas } from '@/data/types';

/** The record that a press on the notification opens. */
export interface NotificationLink {
  recordId: string;
  topic: Schemas['PushTopic'];
}

export interface LocalNotification {
  body: string;
  /** Showing the same id again replaces the notification. */
  id: string;
  /**
   * `alarm` is silent, because the alarm adapter rings, and shows full screen over the lock screen
   * until it is cancelled. `alert` has a sound and a heads-up banner.
   */
  kind: 'alarm' | 'alert';
  link?: NotificationLink;
  title: string;
}

export interface OngoingNotification {
  body: string;
  title: string;
  usesLocation: boolean;
}

/** No method rejects: a notification that cannot be shown must not stop a shift or an SOS. */
export interface NotificationsAdapter {
  cancelNotification(id: string): Promise<void>;
  /**
   * Starts, updates or, with null, stops Android's foreground service and its wake lock. Android
   * allows a start only while the app is visible, so one requested earlier waits until then.
   */
  setOngoingNotification(notification: null | OngoingNotification): Promise<void>;
  showNotification(notification: LocalNotification): Promise<void>;
  /** Also reports a press that came before any listener, such as the one that launched the app. */
  subscribeToPresses(listener: (link: NotificationLink) => void): () => void;
}
