import type { AndroidChannel, Notification, NotificationAndroid } from '@notifee/react-native';
import type { LocalNotification } from '@/adapters/notifications';

import notifee, {
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
} from '@notifee/react-native';

import { colors } from '@/assets/theme';

type ChannelId = 'ongoing' | LocalNotification['kind'];

/** notifee launches the main activity only for the action with this id. */
const OPEN_APP_ACTION = { id: 'default' };

/** A channel with no `sound` is silent. Android keeps the settings that a channel first had. */
const CHANNELS: Record<ChannelId, Omit<AndroidChannel, 'id'>> = {
  alarm: { importance: AndroidImportance.HIGH, name: 'SOS' },
  alert: { importance: AndroidImportance.HIGH, name: 'Alerts', sound: 'default' },
  ongoing: {
    badge: false,
    importance: AndroidImportance.LOW,
    name: 'Shift and duty status',
    vibration: false,
  },
};

/** Android 7 has no channels, and reads `importance` and `sound` from here. */
const OPTIONS: Record<ChannelId, NotificationAndroid> = {
  alarm: {
    autoCancel: false,
    category: AndroidCategory.ALARM,
    color: colors.danger,
    fullScreenAction: OPEN_APP_ACTION,
    importance: AndroidImportance.HIGH,
    ongoing: true,
    visibility: AndroidVisibility.PUBLIC,
  },
  alert: { importance: AndroidImportance.HIGH, showTimestamp: true, sound: 'default' },
  ongoing: { autoCancel: false, importance: AndroidImportance.LOW, ongoing: true },
};

/** notifee renders the title and body as HTML on Android. */
function escapeHtml(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>');
}

/** Creates the channel if it is missing, and returns the content of a notification on it. */
export async function prepareAndroidContent(
  channelId: ChannelId,
  title: string,
  body: string,
): Promise<Notification> {
  await notifee.createChannel({ ...CHANNELS[channelId], id: channelId });
  const bodyHtml = escapeHtml(body);
  return {
    android: {
      channelId,
      color: colors.accent,
      pressAction: OPEN_APP_ACTION,
      smallIcon: 'ic_notification',
      // notifee rejects a style with empty text.
      ...(body ? { style: { text: bodyHtml, type: AndroidStyle.BIGTEXT } } : {}),
      ...OPTIONS[channelId],
    },
    body: bodyHtml,
    title: escapeHtml(title),
  };
}
