import type { NotificationsAdapter } from '@/adapters/notifications';

export function createNativeNotifications(): NotificationsAdapter {
  return {
    cancelNotification: async () => undefined,
    setOngoingNotification: async () => undefined,
    showNotification: async () => undefined,
    subscribeToPresses: () => () => undefined,
  };
}
