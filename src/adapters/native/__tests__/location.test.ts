import { loadReactNative } from './loadReactNative';

const COORDS = { accuracy: 8, latitude: 51.5, longitude: -0.12 };

function createRig({ hasPermission = true } = {}) {
  const native = {
    setConfiguration: jest.fn(),
    startObserving: jest.fn(),
    stopObserving: jest.fn(),
  };
  const { reactNative, setAppState } = loadReactNative('ios', { RNCGeolocation: native });
  const isGranted = jest.fn(async () => hasPermission);
  jest.doMock('../permissions', () => ({ nativePermissions: { isGranted } }));
  jest.doMock('react-native-device-info', () => ({ isLocationEnabled: jest.fn() }));
  const onFix = jest.fn();
  const stopWatch = require('../location').createNativeLocation().watchPosition(onFix);

  async function emitPosition(overrides = {}) {
    await jest.advanceTimersByTimeAsync(0);
    reactNative.DeviceEventEmitter.emit('geolocationDidChange', {
      coords: COORDS,
      timestamp: Date.now(),
      ...overrides,
    });
  }

  return { emitPosition, isGranted, native, onFix, setAppState, stopWatch };
}

it('turns on background updates and turns off the prompts of the library', () => {
  const { native } = createRig();

  expect(native.setConfiguration).toHaveBeenCalledWith({
    enableBackgroundLocationUpdates: true,
    locationProvider: 'playServices',
    skipPermissionRequests: true,
  });
});

it('asks for accurate fixes while the guard stands still', async () => {
  const { native } = createRig();

  await jest.advanceTimersByTimeAsync(0);

  expect(native.startObserving).toHaveBeenCalledWith(
    expect.objectContaining({ distanceFilter: 0, enableHighAccuracy: true, interval: 10_000 }),
  );
});

it('converts a position and its untyped mocked flag', async () => {
  const { emitPosition, onFix } = createRig();

  await emitPosition({ mocked: true });

  expect(onFix).toHaveBeenCalledWith({
    accuracyM: 8,
    isMocked: true,
    lat: 51.5,
    lng: -0.12,
    timestamp: Date.now(),
  });
});

it('reduces a position every second to one every five', async () => {
  const { emitPosition, onFix } = createRig();

  for (let second = 0; second <= 10; second++) {
    await emitPosition({ timestamp: Date.now() + second * 1000 });
  }

  expect(onFix).toHaveBeenCalledTimes(3);
});

it('keeps reporting after the clock is set back', async () => {
  const { emitPosition, onFix } = createRig();
  await emitPosition();

  await emitPosition({ timestamp: Date.now() - 3_600_000 });

  expect(onFix).toHaveBeenCalledTimes(2);
});

it('drops a position with a negative accuracy', async () => {
  const { emitPosition, onFix } = createRig();

  await emitPosition({ coords: { ...COORDS, accuracy: -1 } });

  expect(onFix).not.toHaveBeenCalled();
});

it('starts the native watch once the permission is granted', async () => {
  const { isGranted, native, setAppState } = createRig({ hasPermission: false });
  await setAppState('background');
  expect(native.startObserving).not.toHaveBeenCalled();

  isGranted.mockResolvedValue(true);
  await setAppState('active');

  expect(native.startObserving).toHaveBeenCalledTimes(1);
});

it('stops the native watch after changes of app state', async () => {
  const { native, setAppState, stopWatch } = createRig();
  await setAppState('background');

  stopWatch();

  expect(native.stopObserving).toHaveBeenCalledTimes(1);
});

it('starts no native watch when stopped during the permission check', async () => {
  const { native, stopWatch } = createRig();

  stopWatch();
  await jest.advanceTimersByTimeAsync(0);

  expect(native.startObserving).not.toHaveBeenCalled();
});
