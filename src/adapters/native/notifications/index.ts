import type { Notification } from '@notifee/react-native';
import type {
  LocalNotification,
  NotificationsAdapter,
  OngoingNotification,
} from '@/adapters/notifications';

import notifee from '@notifee/react-native';
import { AppState, Platform } from 'react-native';

import DeviceWake from '../specs/NativeDeviceWakeAndroid';
import { prepareAndroidContent } from './androidContent';
import { AndroidService } from './AndroidService';
import { listenForPresses } from './presses';

type ErrorHandler = (error: unknown) => void;

/** notifee displays and cancels on a thread pool, so a cancel could overtake its display. */
function createSerialQueue(onError: ErrorHandler): (task: () => Promise<void>) => Promise<void> {
  let lastTask = Promise.resolve();
  return (task) => {
    lastTask = lastTask.then(task).catch(onError);
    return lastTask;
  };
}

function createIosContent({ body, kind, title }: LocalNotification): Notification {
  const sound = kind === 'alert' ? { sound: 'default' } : {};
  return { body, ios: { interruptionLevel: 'timeSensitive', ...sound }, title };
}

/** An alarm outlives a killed process, and cannot be swiped away. A live one is shown again. */
async function cancelStaleAlarms(): Promise<void> {
  for (const { id, notification } of await notifee.getDisplayedNotifications()) {
    if (id && notification.android?.channelId === 'alarm') {
      await notifee.cancelNotification(id);
    }
  }
}

function createOngoingSetter(
  onError: ErrorHandler,
): NotificationsAdapter['setOngoingNotification'] {
  const service = new AndroidService();
  const enqueue = createSerialQueue(onError);
  let latestNotification: null | OngoingNotification = null;
  const updateService = (): Promise<void> => enqueue(() => service.update(latestNotification));

  AppState.addEventListener('change', (state) => {
    if (state === 'active') {
      void updateService();
    }
  });
  return (notification) => {
    latestNotification = notification;
    return updateService();
  };
}

/** Registers notifee's headless tasks, so it must run while the bundle loads. */
export function createNativeNotifications(onError: ErrorHandler): NotificationsAdapter {
  const isAndroid = Platform.OS === 'android';
  const enqueue = createSerialQueue(onError);
  const alarmIds = new Set<string>();

  function setAlarmShown(id: string, isShown: boolean): void {
    if (isShown) {
      alarmIds.add(id);
    } else {
      alarmIds.delete(id);
    }
    DeviceWake?.setShownOverLockScreen(alarmIds.size > 0);
  }

  if (isAndroid) {
    void enqueue(cancelStaleAlarms);
  }

  return {
    cancelNotification: (id) =>
      enqueue(async () => {
        setAlarmShown(id, false);
        await notifee.cancelNotification(id);
      }),
    // iOS has no such service: its background modes keep the app running.
    setOngoingNotification: isAndroid ? createOngoingSetter(onError) : async () => undefined,
    showNotification: (notification) =>
      enqueue(async () => {
        const { body, id, kind, link, title } = notification;
        setAlarmShown(id, kind === 'alarm');
        const content = isAndroid
          ? await prepareAndroidContent(kind, title, body)
          : createIosContent(notification);
        await notifee.displayNotification({ ...content, data: { ...link }, id });
      }),
    subscribeToPresses: listenForPresses(onError),
  };
}
