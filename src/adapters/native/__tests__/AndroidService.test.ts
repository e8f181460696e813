import { createNotifeeRig } from './notifeeRig';

const ON_SHIFT = { body: 'Harbor Gate', title: 'On shift', usesLocation: true };
const ON_DUTY = { body: 'Listening for alerts', title: 'On duty', usesLocation: false };
/** Android's ServiceInfo.FOREGROUND_SERVICE_TYPE_* values. */
const TYPE_LOCATION = 8;
const TYPE_SPECIAL_USE = 0x40_00_00_00;

let rig: ReturnType<typeof createNotifeeRig>;

beforeEach(() => {
  rig = createNotifeeRig('android');
});

async function stopService(durationMs = 1000) {
  void rig.adapter.setOngoingNotification(null);
  await jest.advanceTimersByTimeAsync(durationMs);
}

function getServiceTypes() {
  return rig.getLastDisplayed().android.foregroundServiceTypes;
}

it('starts a location service for a shift', async () => {
  await rig.adapter.setOngoingNotification(ON_SHIFT);

  expect(rig.getLastDisplayed().android).toMatchObject({
    asForegroundService: true,
    foregroundServiceTypes: [TYPE_LOCATION],
  });
});

it('starts a special-use service when no location is needed', async () => {
  await rig.adapter.setOngoingNotification(ON_DUTY);

  expect(getServiceTypes()).toEqual([TYPE_SPECIAL_USE]);
});

it('does not claim the location type without the permission', async () => {
  rig.isGranted.mockResolvedValue(false);

  await rig.adapter.setOngoingNotification(ON_SHIFT);

  expect(getServiceTypes()).toEqual([TYPE_SPECIAL_USE]);
});

it('defers a start until the app is visible', async () => {
  await rig.setAppState('background');
  await rig.adapter.setOngoingNotification(ON_SHIFT);
  expect(rig.native.displayNotification).not.toHaveBeenCalled();

  await rig.setAppState('active');

  expect(rig.getLastDisplayed().title).toBe('On shift');
});

it('defers adding the location type until the app is visible', async () => {
  await rig.adapter.setOngoingNotification(ON_DUTY);
  await rig.setAppState('background');
  await rig.adapter.setOngoingNotification(ON_SHIFT);
  expect(getServiceTypes()).toEqual([TYPE_SPECIAL_USE]);

  await rig.setAppState('active');

  expect(getServiceTypes()).toEqual([TYPE_LOCATION]);
});

it('updates the same notification in the background, and keeps the location type', async () => {
  await rig.adapter.setOngoingNotification(ON_SHIFT);
  const { id } = rig.getLastDisplayed();
  await rig.setAppState('background');

  await rig.adapter.setOngoingNotification({ ...ON_SHIFT, title: 'SOS' });

  expect(rig.getLastDisplayed()).toMatchObject({
    android: { foregroundServiceTypes: [TYPE_LOCATION] },
    id,
    title: 'SOS',
  });
});

it('holds the wake lock while the service runs', async () => {
  await rig.adapter.setOngoingNotification(ON_SHIFT);

  await stopService();

  expect(rig.deviceWake.setWakeLockHeld.mock.calls.flat()).toEqual([true, false]);
});

it('keeps the headless task pending until the service stops', async () => {
  const onTaskFinished = jest.fn();
  await rig.adapter.setOngoingNotification(ON_SHIFT);
  void rig.runHeadlessTask('foreground-service-headless-task').then(onTaskFinished);
  await jest.advanceTimersByTimeAsync(3_600_000);
  expect(onTaskFinished).not.toHaveBeenCalled();

  await stopService();

  expect(onTaskFinished).toHaveBeenCalled();
});

it('does not stop a service that never started', async () => {
  await stopService();

  expect(rig.native.stopForegroundService).not.toHaveBeenCalled();
});

it('keeps the service running when a claim replaces another at once', async () => {
  await rig.adapter.setOngoingNotification(ON_SHIFT);

  void rig.adapter.setOngoingNotification(null);
  await rig.adapter.setOngoingNotification(ON_DUTY);

  expect(rig.native.stopForegroundService).not.toHaveBeenCalled();
});

it('waits a second between a stop and the next start', async () => {
  await rig.adapter.setOngoingNotification(ON_SHIFT);
  await stopService(0);

  void rig.adapter.setOngoingNotification(ON_DUTY);
  await jest.advanceTimersByTimeAsync(999);
  expect(rig.getLastDisplayed().title).toBe('On shift');
  await jest.advanceTimersByTimeAsync(1);

  expect(rig.getLastDisplayed().title).toBe('On duty');
});
