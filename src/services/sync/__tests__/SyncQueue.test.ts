import { buildQrPayload } from '../../../../dev/testing/records';
import {
  createRigWithRefusedStart,
  getDeliveredPayloads,
  HOUR_MS,
  MINUTE_MS,
  reconnectPhone,
  scanCheckpoints,
} from '../../../../dev/testing/sync';
import { advanceTime, createOnShiftRig, createSignedInRig } from '../../../../dev/testing/TestRig';

async function createRigWithBlockedScan() {
  const rig = await createRigWithRefusedStart();
  await scanCheckpoints(rig, [1]);
  return rig;
}

describe('SyncQueue', () => {
  it('sends a backlog in the order in which it was made', async () => {
    const rig = await createOnShiftRig();
    rig.phone.device.setOnline(false);
    await scanCheckpoints(rig, [3, 1, 2]);

    await reconnectPhone(rig);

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

  it('stores an unsaved item once the phone has space again', async () => {
    const rig = await createOnShiftRig();
    rig.phone.device.setOnline(false);
    rig.phone.storage.isFull = true;
    await scanCheckpoints(rig, [1]);
    rig.phone.storage.isFull = false;
    await advanceTime(10_000);

    await rig.launchApp();
    await reconnectPhone(rig);

    expect(getDeliveredPayloads(rig)).toEqual([buildQrPayload(1)]);
  });

  it('retries within 60 s after an hour of failures', async () => {
    const rig = await createOnShiftRig();
    rig.server.setFault(500);
    await scanCheckpoints(rig, [1]);
    await advanceTime(HOUR_MS);

    rig.server.setFault(undefined);
    await advanceTime(MINUTE_MS);

    expect(getDeliveredPayloads(rig)).toEqual([buildQrPayload(1)]);
  });

  it('marks as offline an item that waited behind a timeout', async () => {
    const rig = await createOnShiftRig();
    rig.server.setFault('hang');
    await scanCheckpoints(rig, [1, 2]);

    rig.server.setFault(undefined);
    await advanceTime(20_000);

    expect(rig.server.getRecords('POST /scans')).toMatchObject([
      { offline: true },
      { offline: true },
    ]);
  });

  it('does not send the items of a refused shift', async () => {
    const rig = await createRigWithBlockedScan();

    expect(rig.server.getRequests('POST /scans')).toEqual([]);
  });

  it('sends the items of a refused shift after Retry', async () => {
    const rig = await createRigWithBlockedScan();
    const { records } = rig.account.queues;

    await records.retryItem(records.getItems()[0].id);
    await advanceTime();

    expect(getDeliveredPayloads(rig)).toEqual([buildQrPayload(1)]);
  });

  it('discards the items of a discarded shift', async () => {
    const rig = await createRigWithBlockedScan();
    const { records } = rig.account.queues;

    await records.discardItem(records.getItems()[0].id);
    await rig.launchApp();

    expect(rig.account.queues.records.getItems()).toEqual([]);
  });

  it('keeps an item failed across a restart', async () => {
    const rig = await createRigWithBlockedScan();

    await rig.launchApp();

    expect(rig.server.getRequests('POST /shifts')).toHaveLength(1);
    expect(rig.account.queues.records.failedCount).toBe(1);
  });

  it('reads a large backlog in calls that SQLite accepts', async () => {
    const rig = await createOnShiftRig();
    rig.phone.device.setOnline(false);
    for (let index = 0; index < 1000; index += 1) {
      rig.phone.location.moveNorth(60);
    }
    await advanceTime();
    const getMany = jest.spyOn(rig.phone.storage, 'getMany');

    await rig.launchApp();

    expect(rig.account.queues.records.itemCount).toBeGreaterThanOrEqual(1000);
    expect(Math.max(...getMany.mock.calls.map(([keys]) => keys.length))).toBeLessThan(1000);
  });

  it('sends the next item of the SOS queue at once when one is refused', async () => {
    const rig = await createSignedInRig();
    rig.server.getFault = ({ body }) => (body?.id === 'first' ? 422 : undefined);
    const writer = rig.account.queues.sos.register('test', {
      send: ([{ body }]) => rig.account.apiClient.post('/sos', body),
    });

    await Promise.all(
      ['first', 'second'].map((id) => writer.enqueue({ body: { id }, id, label: id })),
    );
    await advanceTime();

    expect(rig.account.queues.sos.getItems()).toMatchObject([{ id: 'first' }]);
    expect(rig.account.queues.sos.failedCount).toBe(0);
  });
});
