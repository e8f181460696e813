import NetInfo from '@react-native-community/netinfo';
import { Linking, Platform } from 'react-native';
import { getBatteryLevel } from 'react-native-device-info';
import { trigger } from 'react-native-haptic-feedback';

import { createNativeDevice } from '../device';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));
jest.mock('react-native-device-info', () => ({
  getBatteryLevel: jest.fn(),
  getVersion: jest.fn(),
}));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-localize', () => ({ getTimeZone: jest.fn() }));

it.each([
  ['+44 (0)20 7946-0018', 'tel:+442079460018'],
  ['(020) 7946 0018', 'tel:02079460018'],
])('dials %s as %s', async (phoneNumber, expectedUrl) => {
  await createNativeDevice().callPhoneNumber(phoneNumber);

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

it.each([
  ['android', 'tel:'],
  ['ios', 'tel:112'],
])('opens an empty number on %s as %s', async (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await createNativeDevice().callPhoneNumber('');

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

it.each([
  [-1, null],
  [Math.fround(0.15), 0.15],
])('reports the native battery level %s as %s', async (nativeLevel, expectedLevel) => {
  jest.mocked(getBatteryLevel).mockResolvedValue(nativeLevel);

  expect(await createNativeDevice().getBatteryLevel()).toBe(expectedLevel);
});

it('counts an unknown network state as connected', () => {
  const listener = jest.fn();
  createNativeDevice().subscribeToNetwork(listener);

  jest.mocked(NetInfo.addEventListener).mock.lastCall[0]({ isConnected: null });

  expect(listener).toHaveBeenCalledWith(true);
});

it('turns the reachability probe off', () => {
  createNativeDevice();

  expect(jest.mocked(NetInfo.configure).mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it('vibrates when touch feedback is off in the system settings', () => {
  createNativeDevice().vibrate('success');

  expect(trigger).toHaveBeenCalledWith(
    'notificationSuccess',
    expect.objectContaining({ ignoreAndroidSystemSettings: true }),
  );
});
