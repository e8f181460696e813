import { selectActiveShift } from '@/store/shift';

import { HOUR_MS, MINUTE_MS, reconnectPhone, skipTime } from '../../../../dev/testing/sync';
import { advanceTime, createOnShiftRig, createSignedInRig } from '../../../../dev/testing/TestRig';

function getPingTimes(rig) {
  return rig.server.getPings().map(({ at }) => at.slice(11, 19));
}

function getGpsStatus(rig) {
  return rig.account.store.getState().tracking.gpsStatus;
}

async function setLocationEnabled(rig, isEnabled) {
  rig.phone.location.isEnabled = isEnabled;
  await advanceTime(5000);
}

/** The last fix is stamped 3 hours ahead of the corrected clock, and no other follows. */
async function createRigWithFutureFix() {
  const rig = await createOnShiftRig();
  rig.phone.device.setOnline(false);
  jest.setSystemTime(Date.now() + 3 * HOUR_MS);
  rig.server.clockOffsetMs = -3 * HOUR_MS;
  rig.phone.location.emitFix();
  rig.phone.location.hasSignal = false;
  await advanceTime();
  await reconnectPhone(rig);
  return rig;
}

describe('pings', () => {
  it('sends one at the start and one every 60 s', async () => {
    const rig = await createOnShiftRig();

    await advanceTime(150_000);

    expect(getPingTimes(rig)).toEqual(['22:00:00', '22:01:00', '22:02:00']);
  });

  it.each([
    [49, 1],
    [51, 2],
  ])('after a move of %i m, has sent %i in total', async (distanceM, expectedCount) => {
    const rig = await createOnShiftRig();

    rig.phone.location.moveNorth(distanceM);
    await advanceTime();

    expect(rig.server.getPings()).toHaveLength(expectedCount);
  });

  it('carries the position and the battery level', async () => {
    const rig = await createOnShiftRig();

    expect(rig.server.getPings()).toMatchObject([
      { accuracyM: 8, battery: 0.8, lat: 51.5062, lng: 0.0201, offline: false },
    ]);
  });

  it('sends a heartbeat with a null position when there is no current fix', async () => {
    const rig = await createOnShiftRig();
    rig.phone.location.hasSignal = false;

    await advanceTime(MINUTE_MS);

    expect(rig.server.getPings()[1]).toMatchObject({ accuracyM: null, lat: null, lng: null });
  });

  it('sends a heartbeat when the last fix is stamped in the future', async () => {
    const rig = await createRigWithFutureFix();

    await advanceTime(2 * MINUTE_MS);

    expect(rig.server.getPings().at(-1)).toMatchObject({ lat: null, lng: null });
  });

  it('sends a null battery level when it cannot be read', async () => {
    const rig = await createSignedInRig();
    jest.spyOn(rig.phone.device, 'getBatteryLevel').mockRejectedValue(new Error('No battery'));

    await rig.startShift();

    expect(rig.server.getPings()).toMatchObject([{ battery: null }]);
  });

  it('sends from the position callback while timers are stalled', async () => {
    const rig = await createOnShiftRig();

    jest.setSystemTime(Date.now() + MINUTE_MS);
    rig.phone.location.emitFix();
    await advanceTime();

    expect(getPingTimes(rig)).toEqual(['22:00:00', '22:01:00']);
  });

  it("continues after the phone's clock is set back", async () => {
    const rig = await createOnShiftRig();
    rig.phone.device.setOnline(false);

    jest.setSystemTime(Date.now() - HOUR_MS);
    await advanceTime(2 * MINUTE_MS);

    // The first is a heartbeat, because the last fix is then in the future.
    const latitudes = rig.account.queues.records.getItems().map(({ body }) => body.lat);
    expect(latitudes).toEqual([null, 51.5062, 51.5062]);
  });

  it('sends a backlog in batches of 500', async () => {
    const rig = await createOnShiftRig();
    rig.phone.device.setOnline(false);
    for (let index = 0; index < 520; index += 1) {
      rig.phone.location.moveNorth(60);
    }
    await advanceTime();

    await reconnectPhone(rig);

    const batchSizes = rig.server.getRequests('POST /pings').map(({ body }) => body.pings.length);
    expect(batchSizes).toEqual([1, 500, 20]);
  });

  it('fails only the ping that the server rejects', async () => {
    const rig = await createOnShiftRig();
    rig.phone.device.setOnline(false);
    await advanceTime(3 * MINUTE_MS);
    const [, secondPing] = rig.account.queues.records.getItems();
    rig.server.setHandler('POST /pings', () => ({
      rejected: [{ errorCode: 'outside_shift', index: 1, message: '' }],
      storedCount: 2,
    }));

    await reconnectPhone(rig);

    expect(rig.account.queues.records.getItems()).toMatchObject([
      { failureCode: 'outside_shift', id: secondPing.id },
    ]);
  });
});

describe('the end of a shift', () => {
  it('stops the pings, the watch and the foreground service', async () => {
    const rig = await createOnShiftRig();

    await rig.account.shifts.endShift();
    await advanceTime(5 * MINUTE_MS);

    expect(rig.server.getPings()).toHaveLength(1);
    expect(rig.phone.location.isWatching).toBe(false);
    expect(rig.phone.notifications.ongoingNotification).toBeNull();
  });

  it('drops a ping that was still reading the battery', async () => {
    const rig = await createOnShiftRig();

    rig.phone.location.moveNorth(60);
    await rig.account.shifts.endShift();
    await advanceTime();

    expect(rig.server.getPings()).toHaveLength(1);
  });

  it.each([
    [16, []],
    [15, ['Your shift ends in 15 min']],
  ])('with %i minutes left has notified %j', async (minutes, expectedTitles) => {
    const rig = await createOnShiftRig();

    await skipTime(14 * HOUR_MS - minutes * MINUTE_MS);

    expect(rig.notificationTitles).toEqual(expectedTitles);
  });

  it('happens after 14 hours with no network', async () => {
    const rig = await createOnShiftRig();
    rig.phone.device.setOnline(false);

    await skipTime(14 * HOUR_MS);

    expect(selectActiveShift(rig.account.store.getState())).toBeNull();
    expect(rig.notificationTitles).toEqual(['Your shift ended after 14 hours']);
  });

  it('leaves no notification for the next user', async () => {
    const rig = await createOnShiftRig();
    await skipTime(14 * HOUR_MS);

    await rig.manager.signOut();

    expect(rig.notificationTitles).toEqual([]);
  });

  it('is dated at 14 hours when the app opens later', async () => {
    const rig = await createOnShiftRig();
    jest.setSystemTime(Date.now() + 20 * HOUR_MS);

    await rig.launchApp();

    expect(rig.server.getRecords('POST /shifts/{shift_id}/end')).toEqual([
      { endedAt: '2027-01-09T12:00:00.000Z' },
    ]);
    expect(rig.server.getPings()).toHaveLength(1);
  });
});

describe('the GPS status', () => {
  it.each([
    [120_000, 'good'],
    [125_000, 'stale'],
  ])('after %i ms without a fix is %s', async (durationMs, expectedStatus) => {
    const rig = await createOnShiftRig();
    rig.phone.location.hasSignal = false;

    await advanceTime(durationMs);

    expect(getGpsStatus(rig)).toBe(expectedStatus);
  });

  it('is stale when the last fix is stamped in the future', async () => {
    const rig = await createRigWithFutureFix();

    await advanceTime(5000);

    expect(getGpsStatus(rig)).toBe('stale');
  });

  it('is off, with a notification, when location is switched off', async () => {
    const rig = await createOnShiftRig();

    await setLocationEnabled(rig, false);

    expect(getGpsStatus(rig)).toBe('off');
    expect(rig.notificationTitles).toEqual(['Location is off']);
  });

  it('restarts the watch when location returns', async () => {
    const rig = await createOnShiftRig();
    await setLocationEnabled(rig, false);

    await setLocationEnabled(rig, true);

    expect(rig.phone.location.watchStartCount).toBe(2);
  });

  it('withdraws the notification when location returns', async () => {
    const rig = await createOnShiftRig();
    await setLocationEnabled(rig, false);

    await setLocationEnabled(rig, true);

    expect(rig.notificationTitles).toEqual([]);
  });

  it('is denied, and claims no location, when a shift resumes without the permission', async () => {
    const rig = await createOnShiftRig();
    rig.phone.permissions.deniedNames.add('location');

    await rig.launchApp();

    expect(getGpsStatus(rig)).toBe('denied');
    expect(rig.phone.notifications.ongoingNotification).toMatchObject({ usesLocation: false });
  });
});
