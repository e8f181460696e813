import { loadReactNative } from './loadReactNative';

function createRig(os: 'android' | 'ios') {
  loadReactNative(os);
  const notifee = {
    isBatteryOptimizationEnabled: jest.fn(async () => true),
    openBatteryOptimizationSettings: jest.fn(),
  };
  jest.doMock('@notifee/react-native', () => notifee);
  jest.doMock('react-native-permissions', () => require('react-native-permissions/mock'));
  const library = require('react-native-permissions');
  return { library, notifee, permissions: require('../permissions').nativePermissions };
}

it('shows no prompt for a granted permission', async () => {
  const { library, permissions } = createRig('ios');

  await permissions.requestPermission('camera');

  expect(library.request).not.toHaveBeenCalled();
});

it('returns false for a blocked permission', async () => {
  const { library, permissions } = createRig('ios');
  library.check.mockResolvedValue('blocked');

  expect(await permissions.requestPermission('microphone')).toBe(false);
});

it.each(['location', 'preciseLocation'])(
  'requests fine and coarse together for %s on Android',
  async (name) => {
    const { library, permissions } = createRig('android');
    library.check.mockResolvedValue('denied');

    await permissions.requestPermission(name);

    expect(library.requestMultiple).toHaveBeenCalledWith([
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_COARSE_LOCATION',
    ]);
  },
);

it('accepts approximate location on Android', async () => {
  const { library, permissions } = createRig('android');
  library.check.mockImplementation(async (name) =>
    name.includes('COARSE') ? 'granted' : 'denied',
  );

  expect(await permissions.isGranted('location')).toBe(true);
});

it('counts background location as granted where Android has no such permission', async () => {
  const { library, permissions } = createRig('android');
  library.check.mockResolvedValue('unavailable');

  expect(await permissions.isGranted('backgroundLocation')).toBe(true);
});

it('reports no battery exemption while Android optimizes the app', async () => {
  const { permissions } = createRig('android');

  expect(await permissions.isGranted('batteryExemption')).toBe(false);
});

it('opens the battery settings for the exemption', async () => {
  const { notifee, permissions } = createRig('android');

  await permissions.openSettings('batteryExemption');

  expect(notifee.openBatteryOptimizationSettings).toHaveBeenCalled();
});

it('reports full-screen alerts that Android denies', async () => {
  const { library, permissions } = createRig('android');
  library.canUseFullScreenIntent.mockResolvedValue(false);

  expect(await permissions.isGranted('fullScreenAlerts')).toBe(false);
});

it('opens the settings page for full-screen alerts', async () => {
  const { library, permissions } = createRig('android');

  await permissions.openSettings('fullScreenAlerts');

  expect(library.openSettings.mock.calls).toEqual([['fullscreen']]);
});

it('reports no precise location on iOS before location is granted', async () => {
  const { library, permissions } = createRig('ios');
  const error = new Error("Location permission hasn't been requested first");
  library.checkLocationAccuracy.mockRejectedValue(error);
  library.requestLocationAccuracy.mockRejectedValue(error);

  expect(await permissions.requestPermission('preciseLocation')).toBe(false);
});
