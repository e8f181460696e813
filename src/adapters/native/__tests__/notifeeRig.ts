import { loadReactNative } from './loadReactNative';

/** Runs the adapter on notifee's real JavaScript, validators included, over a mocked native module. */
export function createNotifeeRig(os: 'android' | 'ios', overrides = {}) {
  const native = {
    ANDROID_API_LEVEL: 36,
    cancelAllNotificationsWithIds: jest.fn(async () => undefined),
    cancelNotification: jest.fn(async () => undefined),
    createChannel: jest.fn(async (_channel) => undefined),
    displayNotification: jest.fn(async (_notification) => undefined),
    getDisplayedNotifications: jest.fn(async () => []),
    getInitialNotification: jest.fn(async () => null),
    stopForegroundService: jest.fn(async () => undefined),
    ...overrides,
  };
  const deviceWake = { setShownOverLockScreen: jest.fn(), setWakeLockHeld: jest.fn() };
  const { reactNative, setAppState } = loadReactNative(os, {
    NotifeeApiModule: native,
    ...(os === 'android' && { DeviceWake: deviceWake }),
  });
  const headlessTasks = {};
  jest
    .spyOn(reactNative.AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, getTask) => {
      headlessTasks[name] = getTask;
    });
  const isGranted = jest.fn(async () => true);
  jest.doMock('../permissions', () => ({ nativePermissions: { isGranted } }));
  const onError = jest.fn();

  return {
    adapter: require('../notifications').createNativeNotifications(onError),
    deviceWake,
    emitForegroundEvent: (event) =>
      reactNative.DeviceEventEmitter.emit('app.notifee.notification-event', event),
    getLastDisplayed: () => native.displayNotification.mock.lastCall?.[0],
    isGranted,
    native,
    onError,
    runHeadlessTask: (name: string, data = {}) => headlessTasks[`app.notifee.${name}`]()(data),
    setAppState,
  };
}
