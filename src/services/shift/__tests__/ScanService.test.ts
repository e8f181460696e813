import { buildCheckpoint, buildQrPayload } from '../../../../dev/testing/records';
import { scanCheckpoints } from '../../../../dev/testing/sync';
import { advanceTime, createOnShiftRig, createSignedInRig } from '../../../../dev/testing/TestRig';

async function scanBeforeFirstFix() {
  const rig = await createSignedInRig();
  rig.phone.location.hasSignal = false;
  await rig.startShift();
  await rig.account.scans.recordScan(buildQrPayload(1));
  return rig;
}

describe('ScanService', () => {
  it('logs a code with no network', async () => {
    const rig = await createOnShiftRig();
    rig.phone.device.setOnline(false);

    expect(await rig.account.scans.recordScan(buildQrPayload(1))).toMatchObject({ kind: 'logged' });
  });

  it.each([
    [119_000, 'duplicate'],
    [120_000, 'logged'],
  ])('treats a repeat after %i ms as %s', async (delayMs, kind) => {
    const rig = await createOnShiftRig();
    await rig.account.scans.recordScan(buildQrPayload(1));
    await advanceTime(delayMs);

    expect(await rig.account.scans.recordScan(buildQrPayload(1))).toMatchObject({ kind });
  });

  it('treats a repeat in the next shift as duplicate', async () => {
    const rig = await createOnShiftRig();
    await scanCheckpoints(rig, [1]);
    await rig.account.shifts.startNextShift();

    expect(await rig.account.scans.recordScan(buildQrPayload(1))).toMatchObject({
      kind: 'duplicate',
    });
  });

  it('logs a repeat of a scan that the server refused', async () => {
    const rig = await createOnShiftRig();
    rig.server.setFault({ errorCode: 'unknown_checkpoint', status: 422 }, 'POST /scans');
    await scanCheckpoints(rig, [1]);

    expect(await rig.account.scans.recordScan(buildQrPayload(1))).toMatchObject({ kind: 'logged' });
  });

  it('refetches the hashes for an unknown code of its own site', async () => {
    const rig = await createOnShiftRig();
    rig.checkpoints = [...rig.checkpoints, buildCheckpoint(4)];

    expect(await rig.account.scans.recordScan(buildQrPayload(4))).toMatchObject({ kind: 'logged' });
  });

  it('cannot verify an unknown code of its own site with no network', async () => {
    const rig = await createOnShiftRig();
    rig.phone.device.setOnline(false);

    expect(await rig.account.scans.recordScan(buildQrPayload(4))).toEqual({ kind: 'unverified' });
  });

  it('cannot verify an unknown code of its own site when the refetch hangs', async () => {
    const rig = await createOnShiftRig();
    rig.server.setFault('hang', 'GET /sites/{site_id}/checkpoints');

    const outcome = rig.account.scans.recordScan(buildQrPayload(4));
    await advanceTime(4000);

    expect(await outcome).toEqual({ kind: 'unverified' });
  });

  it("rejects another site's code with no network", async () => {
    const rig = await createOnShiftRig();
    rig.phone.device.setOnline(false);

    expect(await rig.account.scans.recordScan('chk:other-site:checkpoint-1:ABC123')).toEqual({
      kind: 'unknown',
    });
  });

  it('rejects the code of an inactive checkpoint', async () => {
    const rig = await createOnShiftRig();
    rig.checkpoints = [buildCheckpoint(4, 'Old gate', { active: false })];

    expect(await rig.account.scans.recordScan(buildQrPayload(4))).toEqual({ kind: 'unknown' });
  });

  it("waits for the shift's first fix before sending", async () => {
    const rig = await scanBeforeFirstFix();
    await advanceTime(5000);

    rig.phone.location.hasSignal = true;
    rig.phone.location.setPosition({ lat: 10, lng: 20 });
    await advanceTime();

    expect(rig.server.getRecords('POST /scans')).toMatchObject([{ lat: 10, lng: 20 }]);
  });

  it('sends with no position after 15 s without a fix', async () => {
    const rig = await scanBeforeFirstFix();

    await advanceTime(15_000);

    expect(rig.server.getRecords('POST /scans')).toMatchObject([{ lat: null, lng: null }]);
  });

  it('counts duplicate_scan as delivered', async () => {
    const rig = await createOnShiftRig();
    rig.server.setFault({ errorCode: 'duplicate_scan', status: 409 }, 'POST /scans');

    await scanCheckpoints(rig, [1]);

    expect(rig.account.queues.records.itemCount).toBe(0);
  });

  it("removes a duplicate_scan from the shift's scans", async () => {
    const rig = await createOnShiftRig();
    rig.server.setFault({ errorCode: 'duplicate_scan', status: 409 }, 'POST /scans');

    await scanCheckpoints(rig, [1]);

    expect(rig.account.store.getState().shift.latestShift.scans).toEqual([]);
  });
});
