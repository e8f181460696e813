import type { Permission } from 'react-native-permissions';
import type { PermissionName, PermissionsAdapter } from '@/adapters/permissions';

import notifee from '@notifee/react-native';
import { Platform } from 'react-native';
import {
  canUseFullScreenIntent,
  check,
  checkLocationAccuracy,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestLocationAccuracy,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';

const { ANDROID, IOS } = PERMISSIONS;

interface PermissionHandler {
  isGranted(): Promise<boolean>;
  /** The default is the app's own page in the system settings. */
  openSettings?(): Promise<void>;
  showPrompt?(): Promise<unknown>;
}

function createHandler(permission: Permission): PermissionHandler {
  return {
    isGranted: async () => (await check(permission)) === 'granted',
    showPrompt: () => request(permission),
  };
}

const notificationsHandler: PermissionHandler = {
  isGranted: async () => (await checkNotifications()).status === 'granted',
  openSettings: () => openSettings('notifications'),
  showPrompt: () => requestNotifications(['alert', 'sound']),
};

/** Android 12 ignores a request for fine location that does not include coarse. */
function showAndroidLocationPrompt(): Promise<unknown> {
  return requestMultiple([ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION]);
}

const ANDROID_HANDLERS: Record<PermissionName, PermissionHandler> = {
  backgroundLocation: {
    ...createHandler(ANDROID.ACCESS_BACKGROUND_LOCATION),
    // Below Android 10 the permission is "unavailable", and foreground location includes it.
    isGranted: async () =>
      ['granted', 'unavailable'].includes(await check(ANDROID.ACCESS_BACKGROUND_LOCATION)),
  },
  batteryExemption: {
    isGranted: async () => !(await notifee.isBatteryOptimizationEnabled()),
    openSettings: () => notifee.openBatteryOptimizationSettings(),
  },
  camera: createHandler(ANDROID.CAMERA),
  fullScreenAlerts: {
    isGranted: canUseFullScreenIntent,
    openSettings: () => openSettings('fullscreen'),
  },
  location: {
    ...createHandler(ANDROID.ACCESS_COARSE_LOCATION),
    showPrompt: showAndroidLocationPrompt,
  },
  microphone: createHandler(ANDROID.RECORD_AUDIO),
  notifications: notificationsHandler,
  preciseLocation: {
    ...createHandler(ANDROID.ACCESS_FINE_LOCATION),
    showPrompt: showAndroidLocationPrompt,
  },
};

/** For a setting that iOS does not have. */
const androidOnlyHandler: PermissionHandler = { isGranted: async () => true };

const IOS_HANDLERS: Record<PermissionName, PermissionHandler> = {
  backgroundLocation: createHandler(IOS.LOCATION_ALWAYS),
  batteryExemption: androidOnlyHandler,
  camera: createHandler(IOS.CAMERA),
  fullScreenAlerts: androidOnlyHandler,
  location: createHandler(IOS.LOCATION_WHEN_IN_USE),
  microphone: createHandler(IOS.MICROPHONE),
  notifications: notificationsHandler,
  preciseLocation: {
    // Both calls reject until location is granted.
    isGranted: () =>
      checkLocationAccuracy().then(
        (accuracy) => accuracy === 'full',
        () => false,
      ),
    showPrompt: () => requestLocationAccuracy({ purposeKey: 'patrol' }).catch(() => undefined),
  },
};

function getHandler(name: PermissionName): PermissionHandler {
  return (Platform.OS === 'android' ? ANDROID_HANDLERS : IOS_HANDLERS)[name];
}

export const nativePermissions: PermissionsAdapter = {
  isGranted: (name) => getHandler(name).isGranted(),
  openSettings: (name) => getHandler(name).openSettings?.() ?? openSettings('application'),
  async requestPermission(name) {
    const handler = getHandler(name);
    if (!(await handler.isGranted())) {
      await handler.showPrompt?.();
    }
    return handler.isGranted();
  },
};
