import { selectActiveShift } from '@/store/shift';

import { buildQrPayload, buildUser } from '../../../../dev/testing/records';
import { expireAccessToken } from '../../../../dev/testing/session';
import {
  createRigWithCheckpoints,
  getDeliveredPayloads,
  HOUR_MS,
  listOrders,
  MINUTE_MS,
  reconnectPhone,
  scanCheckpoints,
} from '../../../../dev/testing/sync';
import { advanceTime, createOnShiftRig, TestRig } from '../../../../dev/testing/TestRig';

async function createRigWithQueuedScans(scanCount) {
  const rig = await createRigWithCheckpoints(scanCount);
  await rig.startShift();
  rig.phone.device.setOnline(false);
  await scanCheckpoints(rig, listOrders(scanCount));
  return rig;
}

describe('the app is killed mid-shift and relaunched', () => {
  it('has the same shift', async () => {
    const rig = await createRigWithQueuedScans(2);
    const shift = selectActiveShift(rig.account.store.getState());

    await rig.launchApp();

    expect(selectActiveShift(rig.account.store.getState())).toEqual(shift);
  });

  it('has the same queue', async () => {
    const rig = await createRigWithQueuedScans(2);
    const items = rig.account.queues.records.getItems();

    await rig.launchApp();

    expect(rig.account.queues.records.getItems().slice(0, 2)).toEqual(items);
  });

  it('resumes tracking', async () => {
    const rig = await createOnShiftRig();
    await rig.launchApp();

    rig.phone.location.setPosition({ lat: 52 });
    await advanceTime();

    expect(rig.server.getPings().at(-1)).toMatchObject({ lat: 52 });
    expect(rig.phone.notifications.ongoingNotification).toMatchObject({ usesLocation: true });
  });
});

describe('a failed request', () => {
  it('delivers nine and keeps one failed when item 2 of 10 gets a 422', async () => {
    const rig = await createRigWithQueuedScans(10);
    rig.server.getFault = ({ body }) =>
      body?.qrPayload === buildQrPayload(2)
        ? { errorCode: 'unknown_checkpoint', status: 422 }
        : undefined;

    await reconnectPhone(rig);

    expect(getDeliveredPayloads(rig)).toEqual([1, 3, 4, 5, 6, 7, 8, 9, 10].map(buildQrPayload));
    expect(rig.account.queues.records.getItems()).toMatchObject([
      { failureCode: 'unknown_checkpoint', label: 'Scan: Checkpoint 2' },
    ]);
  });

  it('drains with no connectivity event after the server hangs and recovers', async () => {
    const rig = await createOnShiftRig();
    rig.server.setFault('hang');
    await scanCheckpoints(rig, [1, 2]);
    await rig.account.shifts.endShift();
    await advanceTime(10 * MINUTE_MS);

    rig.server.setFault(undefined);
    await advanceTime(75_000);

    expect(getDeliveredPayloads(rig)).toEqual([1, 2].map(buildQrPayload));
    expect(rig.account.queues.records.itemCount).toBe(0);
  });

  it('makes one record when the reply is lost after the server committed', async () => {
    const rig = await createOnShiftRig();
    rig.server.setFault('lostReply', 'POST /scans');
    await scanCheckpoints(rig, [1]);

    rig.server.setFault(undefined);
    await advanceTime(20_000);

    expect(rig.server.getRequests('POST /scans')).toHaveLength(2);
    expect(rig.server.getRecords('POST /scans')).toHaveLength(1);
  });

  it('stays signed in and delivers when the refresh reply is lost', async () => {
    const rig = await createOnShiftRig();
    expireAccessToken(rig, 'lostReply');

    await scanCheckpoints(rig, [1]);
    await advanceTime(20_000);

    expect(rig.account.store.getState().session.isExpired).toBe(false);
    expect(getDeliveredPayloads(rig)).toEqual([buildQrPayload(1)]);
  });

  it('delivers 20 queued scans after a revoked session signs in again', async () => {
    const rig = await createRigWithQueuedScans(20);
    rig.server.setFault(401);
    await reconnectPhone(rig);
    await rig.launchApp();
    expect(rig.account.store.getState().session.isExpired).toBe(true);

    rig.server.setFault(undefined);
    await rig.signIn();

    expect(getDeliveredPayloads(rig)).toEqual(listOrders(20).map(buildQrPayload));
  });
});

describe('guard A queues scans and guard B signs in', () => {
  async function switchToGuardB() {
    const rig = await createRigWithQueuedScans(2);
    const guardA = rig.user;
    await rig.account.storage.writeValue('private/note', 'of guard A');
    await rig.signIn(buildUser('guard', { id: 'guard-b' }));
    await reconnectPhone(rig);
    return { guardA, rig };
  }

  it('neither shows nor sends them for B', async () => {
    const { rig } = await switchToGuardB();

    expect(rig.account.queues.records.getItems()).toEqual([]);
    expect(rig.server.getRequests('POST /scans')).toEqual([]);
  });

  it("lets B read nothing of A's storage", async () => {
    const { rig } = await switchToGuardB();

    expect(await rig.account.storage.readValues('private/')).toEqual([]);
  });

  it('sends them when A signs in again', async () => {
    const { guardA, rig } = await switchToGuardB();

    await rig.signIn(guardA);

    expect(getDeliveredPayloads(rig)).toEqual([1, 2].map(buildQrPayload));
  });
});

describe("the phone's clock is 3 hours fast", () => {
  async function createRigWithFastClock() {
    const rig = new TestRig();
    rig.server.clockOffsetMs = -3 * HOUR_MS;
    await rig.signIn();
    await rig.startShift();
    return rig;
  }

  it('stamps a scan with the right time, also offline after a restart', async () => {
    const rig = await createRigWithFastClock();
    rig.phone.device.setOnline(false);
    await rig.launchApp();

    await scanCheckpoints(rig, [1]);
    await reconnectPhone(rig);

    expect(rig.server.getRecords('POST /scans')).toMatchObject([
      { scannedAt: '2027-01-08T19:00:00.000Z' },
    ]);
  });

  it('stamps the right time again after a start that was made with the wrong one', async () => {
    const rig = await createRigWithCheckpoints(1);
    rig.phone.device.setOnline(false);
    jest.setSystemTime(Date.now() + 3 * HOUR_MS);
    rig.server.clockOffsetMs = -3 * HOUR_MS;
    await rig.startShift();
    await reconnectPhone(rig);

    await scanCheckpoints(rig, [1]);
    await advanceTime(15_000);

    expect(rig.server.getRecords('POST /scans')).toMatchObject([
      { scannedAt: '2027-01-08T22:00:00.000Z' },
    ]);
  });

  it('counts a fix in satellite time as current', async () => {
    const rig = await createRigWithFastClock();

    rig.phone.location.clockOffsetMs = -3 * HOUR_MS;
    await advanceTime(3 * MINUTE_MS);

    expect(rig.account.store.getState().tracking.gpsStatus).toBe('good');
  });
});
