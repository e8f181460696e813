import type { Event, Notification } from '@notifee/react-native';
import type { NotificationLink, NotificationsAdapter } from '@/adapters/notifications';

import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

/** Registers notifee's event handlers, and returns the function that subscribes to presses. */
export function listenForPresses(
  onError: (error: unknown) => void,
): NotificationsAdapter['subscribeToPresses'] {
  const listeners = new Set<(link: NotificationLink) => void>();
  let pendingLink: NotificationLink | undefined;

  function deliverPendingLink(): void {
    const link = pendingLink;
    if (link && listeners.size > 0) {
      pendingLink = undefined;
      listeners.forEach((listener) => listener(link));
    }
  }

  function handlePress(notification: Notification | undefined): void {
    const { recordId, topic } = (notification?.data ?? {}) as Partial<NotificationLink>;
    if (recordId && topic) {
      pendingLink = { recordId, topic };
      deliverPendingLink();
    }
  }

  async function handleEvent({ detail, type }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
  // iOS holds an event until JavaScript listens. Android drops it.
  if (Platform.OS === 'android') {
    notifee.getInitialNotification().then((initial) => {
      // With no pressAction it is an old intent, replayed by a launch from the recent apps.
      if (initial?.pressAction) {
        handlePress(initial.notification);
      }
    }, onError);
  }

  return (listener) => {
    listeners.add(listener);
    deliverPendingLink();
    return () => listeners.delete(listener);
  };
}
