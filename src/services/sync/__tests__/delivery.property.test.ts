import fc from 'fast-check';

import { buildQrPayload } from '../../../../dev/testing/records';
import {
  createRigWithCheckpoints,
  getDeliveredPayloads,
  MINUTE_MS,
  scanCheckpoints,
} from '../../../../dev/testing/sync';
import { advanceTime } from '../../../../dev/testing/TestRig';

const MAX_STEP_COUNT = 40;

const stepArbitrary = fc.oneof(
  { arbitrary: fc.record({ action: fc.constantFrom('scan', 'move') }), weight: 4 },
  { arbitrary: fc.record({ action: fc.constantFrom('restart', 'nextShift') }), weight: 2 },
  {
    arbitrary: fc.record({
      action: fc.constant('fault'),
      value: fc.constantFrom(undefined, 500, 'hang', 'lostReply', 'loginPage'),
    }),
    weight: 3,
  },
  fc.record({ action: fc.constant('network'), value: fc.boolean() }),
  fc.record({ action: fc.constant('wait'), value: fc.integer({ max: 90_000, min: 1 }) }),
);

/** The ids of the records that the app makes, in order, seen as it stores them. */
function observeRecordIds(rig) {
  const ids = new Set();
  const { storage } = rig.phone;
  const setItem = storage.setItem.bind(storage);
  storage.setItem = (key, value) => {
    if (key.includes('/queue/')) {
      ids.add(JSON.parse(value).id);
    }
    return setItem(key, value);
  };
  return ids;
}

/** What a server that ignores a repeated id holds, in order of arrival. */
function listStoredIds(rig) {
  const ids = rig.server.handledRequests.flatMap(({ body, method, path }) => {
    const [, endedShiftId] = /^\/shifts\/(.+)\/end$/.exec(path) ?? [];
    if (endedShiftId) {
      return `${endedShiftId}:end`;
    }
    const isRecordWrite = method === 'POST' && ['/pings', '/scans', '/shifts'].includes(path);
    return isRecordWrite ? (body.pings ?? [body]).map(({ id }) => id) : [];
  });
  return [...new Set(ids)];
}

async function runSteps(rig, steps) {
  const scannedPayloads = [];
  const actions = {
    fault: (fault) => rig.server.setFault(fault),
    move: () => rig.phone.location.moveNorth(60),
    network: (isOnline) => rig.phone.device.setOnline(isOnline),
    nextShift: () => rig.account.shifts.startNextShift(),
    restart: () => rig.launchApp(),
    scan() {
      scannedPayloads.push(buildQrPayload(scannedPayloads.length + 1));
      return scanCheckpoints(rig, [scannedPayloads.length]);
    },
    wait: advanceTime,
  };
  for (const { action, value } of steps) {
    await actions[action](value);
    await advanceTime();
  }
  return scannedPayloads;
}

describe('delivery', () => {
  it('brings every record to the server exactly once and in order', async () => {
    const stepsArbitrary = fc.array(stepArbitrary, { maxLength: MAX_STEP_COUNT, size: 'max' });
    const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
      const rig = await createRigWithCheckpoints(MAX_STEP_COUNT);
      const recordIds = observeRecordIds(rig);
      await rig.startShift();

      const scannedPayloads = await runSteps(rig, steps);
      await rig.account.shifts.endShift();
      rig.server.setFault(undefined);
      rig.phone.device.setOnline(true);
      await advanceTime(2 * MINUTE_MS);
      rig.account.stop();

      expect(listStoredIds(rig)).toEqual([...recordIds]);
      expect(getDeliveredPayloads(rig)).toEqual(scannedPayloads);
      expect(await rig.account.storage.readValues('queue/')).toEqual([]);
    });

    await fc.assert(property, { numRuns: 100, seed: 20_270_108 });
  });
});
