import type { DeviceAdapter } from '@/adapters/device';

import NetInfo from '@react-native-community/netinfo';
import { Linking, Platform } from 'react-native';
import { getBatteryLevel, getVersion } from 'react-native-device-info';
import { trigger } from 'react-native-haptic-feedback';
import { getTimeZone } from 'react-native-localize';

/** iOS cannot open an empty keypad. Mobile phones treat 112 as an emergency call everywhere. */
const EMERGENCY_NUMBER = '112';

const HAPTIC_TYPES = {
  error: 'notificationError',
  impact: 'impactHeavy',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

export function createNativeDevice(): DeviceAdapter {
  // Only the connection state is used. The default reachability probe would call Google.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    appVersion: getVersion(),
    async callPhoneNumber(phoneNumber) {
      // "+44 (0)20 ..." is a common way to write a number; the 0 must not be dialed.
      const digits = phoneNumber.replace(/^(\+\d+)\s*\(0\)/, '$1').replace(/[^\d+]/g, '');
      const fallbackNumber = Platform.OS === 'ios' ? EMERGENCY_NUMBER : '';
      await Linking.openURL(`tel:${digits || fallbackNumber}`);
    },
    async getBatteryLevel() {
      const level = await getBatteryLevel();
      // Both platforms report a 32-bit float, in which 15% is slightly more than 0.15.
      return level < 0 ? null : Math.round(level * 100) / 100;
    },
    getTimezone: getTimeZone,
    subscribeToNetwork: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
    vibrate: (pattern) =>
      trigger(HAPTIC_TYPES[pattern], {
        enableVibrateFallback: true,
        ignoreAndroidSystemSettings: true,
      }),
  };
}
