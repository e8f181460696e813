import { buildQrPayload } from '../../../../dev/testing/records';
import { advanceTime, createOnShiftRig } from '../../../../dev/testing/TestRig';

async function scanCheckpoints(rig, orders) {
  for (const order of orders) {
    await rig.account.scans.recordScan(buildQrPayload(order));
  }
  await advanceTime();
}

function getDeliveredPayloads(rig) {
  return rig.server.getRecords('POST /scans').map((scan) => scan.qrPayload);
}

describe('SyncQueue', () => {
  it('sends a backlog in the order in which it was made', async () => {
    const rig = await createOnShiftRig();
    rig.phone.device.setOnline(false);
    await scanCheckpoints(rig, [3, 1, 2]);

    rig.phone.device.setOnline(true);
    await advanceTime();

    expect(getDeliveredPayloads(rig)).toEqual([3, 1, 2].map(buildQrPayload));
  });

  it.each([500, 'hang', 'loginPage'])('keeps the item queued after %s', async (fault) => {
    const rig = await createOnShiftRig();
    rig.server.setFault(fault, 'POST /scans');

    await scanCheckpoints(rig, [1]);
    await advanceTime(20_000);

    expect(rig.account.queues.records.getItems()).toMatchObject([{ type: 'scan' }]);
    expect(rig.account.queues.records.failedCount).toBe(0);
  });

  it('backs off between attempts', async () => {
    const rig = await createOnShiftRig();
    rig.server.setFault(500, 'POST /scans');

    await scanCheckpoints(rig, [1]);
    await advanceTime(30_000);

    expect(rig.server.getRequests('POST /scans').length).toBeLessThanOrEqual(7);
  });

  it('sends a stored item after a restart', async () => {
    const rig = await createOnShiftRig();
    rig.server.setFault(500);
    await scanCheckpoints(rig, [1]);
    rig.server.setFault(undefined);

    await rig.launchApp();

    expect(getDeliveredPayloads(rig)).toEqual([buildQrPayload(1)]);
  });

  it('sends an item that could not be stored', async () => {
    const rig = await createOnShiftRig();
    rig.phone.storage.isFull = true;

    await scanCheckpoints(rig, [1]);

    expect(getDeliveredPayloads(rig)).toEqual([buildQrPayload(1)]);
  });
});
