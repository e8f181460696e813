import { selectActiveShift } from '@/store/shift';

import { buildQrPayload, buildSite, SITE_ID } from '../../../../dev/testing/records';
import { createRoundsRig } from '../../../../dev/testing/rounds';
import {
  createRigWithRefusedStart,
  getDeliveredPayloads,
  HOUR_MS,
  MINUTE_MS,
  reconnectPhone,
  scanCheckpoints,
} from '../../../../dev/testing/sync';
import { advanceTime, createOnShiftRig, createSignedInRig } from '../../../../dev/testing/TestRig';

function getActiveShift(rig) {
  return selectActiveShift(rig.account.store.getState());
}

function setServerShift(rig, shift) {
  rig.server.setHandler('GET /shifts', () => ({ items: [shift], nextCursor: null }));
  rig.server.setHandler('GET /shifts/{shift_id}/scans', () => []);
}

/** A shift made offline, during which the admin removed the guard from the site. */
async function createUnassignedRig() {
  const rig = await createSignedInRig();
  rig.phone.device.setOnline(false);
  await rig.startShift();
  await scanCheckpoints(rig, [1, 2]);
  await advanceTime(5 * MINUTE_MS);
  rig.sites = [];
  setServerShift(rig, { ...getActiveShift(rig), endedAt: new Date().toISOString() });
  return rig;
}

describe('ShiftService', () => {
  it('opens and starts a shift with no network', async () => {
    const rig = await createSignedInRig();
    rig.phone.device.setOnline(false);
    await rig.launchApp();

    await rig.startShift();

    expect(await rig.account.scans.recordScan(buildQrPayload(1))).toMatchObject({ kind: 'logged' });
  });

  it('sends everything that a guard unassigned while offline recorded', async () => {
    const rig = await createUnassignedRig();

    await reconnectPhone(rig);

    expect(getDeliveredPayloads(rig)).toEqual([1, 2].map(buildQrPayload));
    expect(rig.server.getPings()).toHaveLength(6);
  });

  it('follows an imposed end once the queued start is delivered', async () => {
    const rig = await createUnassignedRig();

    await reconnectPhone(rig);

    expect(getActiveShift(rig)).toBeNull();
  });

  it('follows an imposed end while the start of an earlier shift is failed', async () => {
    const rig = await createRigWithRefusedStart();
    await rig.account.shifts.startNextShift();
    await advanceTime();
    setServerShift(rig, { ...getActiveShift(rig), endedAt: new Date().toISOString() });

    await rig.account.shifts.refresh();

    expect(getActiveShift(rig)).toBeNull();
  });

  it("resumes the server's shift once a refused start is discarded", async () => {
    const rig = await createRigWithRefusedStart();
    const refusedShift = getActiveShift(rig);
    setServerShift(rig, { ...refusedShift, id: 'other-phone' });
    await rig.account.shifts.refresh();

    await rig.account.queues.records.discardItem(refusedShift.id);
    await advanceTime();

    expect(getActiveShift(rig)).toMatchObject({ id: 'other-phone' });
  });

  it('keeps the active shift when an ended one has a start in the future', async () => {
    const rig = await createOnShiftRig();
    const shift = getActiveShift(rig);
    const startedAt = new Date(Date.now() + 3 * HOUR_MS).toISOString();
    setServerShift(rig, { endedAt: startedAt, id: 'other', siteId: SITE_ID, startedAt });

    await rig.account.shifts.refresh();

    expect(getActiveShift(rig)).toEqual(shift);
  });

  it('sends the round interval that an offline shift started with', async () => {
    const rig = await createRoundsRig(120);
    rig.sites = [buildSite({ roundIntervalMinutes: 30 })];

    await reconnectPhone(rig);

    expect(rig.server.getRecords('POST /shifts')).toMatchObject([{ roundIntervalMinutes: 120 }]);
  });
});

describe('a shift that ended on the server', () => {
  async function refreshWithServerShift(rig, fields) {
    setServerShift(rig, { ...rig.account.store.getState().shift.latestShift, ...fields });
    await rig.account.shifts.refresh();
  }

  function endServerShift(rig, fields = {}) {
    return refreshWithServerShift(rig, { endedAt: new Date().toISOString(), ...fields });
  }

  it('notifies the guard', async () => {
    const rig = await createOnShiftRig();

    await endServerShift(rig);

    expect(rig.notificationTitles).toEqual(['Your shift was ended']);
  });

  it('notifies the guard when a later shift replaced it and has ended too', async () => {
    const rig = await createOnShiftRig();

    await endServerShift(rig, { id: 'other-phone' });

    expect(rig.notificationTitles).toEqual(['Your shift was ended']);
  });

  it('notifies of the 14-hour limit when the server applied it first', async () => {
    const rig = await createOnShiftRig();

    await endServerShift(rig, { endedAt: new Date(Date.now() + 14 * HOUR_MS).toISOString() });

    expect(rig.notificationTitles).toEqual(['Your shift ended after 14 hours']);
  });

  it('shows no notification when tracking continues in a later shift', async () => {
    const rig = await createOnShiftRig();

    await refreshWithServerShift(rig, { id: 'other-phone' });

    expect(rig.notificationTitles).toEqual([]);
  });

  it('shows no notification when the guard ended it on this phone', async () => {
    const rig = await createOnShiftRig();
    await rig.account.shifts.endShift();
    await advanceTime();

    await endServerShift(rig);

    expect(rig.notificationTitles).toEqual([]);
  });

  it('withdraws the notification when the next shift starts', async () => {
    const rig = await createOnShiftRig();
    await endServerShift(rig);

    await rig.account.shifts.startShift(SITE_ID);

    expect(rig.notificationTitles).toEqual([]);
  });
});
