import { buildQrPayload } from '../../../../dev/testing/records';
import {
  getDeliveredPayloads,
  reconnectPhone,
  scanCheckpoints,
} from '../../../../dev/testing/sync';
import { createOnShiftRig } from '../../../../dev/testing/TestRig';

const MAX_VALUE_LENGTH = 10_000;

function rejectLargeValues(storage) {
  const setItem = storage.setItem.bind(storage);
  jest
    .spyOn(storage, 'setItem')
    .mockImplementation((key, value) =>
      value.length > MAX_VALUE_LENGTH ? Promise.reject(new Error('No space')) : setItem(key, value),
    );
}

describe('AccountStorage', () => {
  it('stores a scan after a larger value did not fit', async () => {
    const rig = await createOnShiftRig();
    rig.phone.device.setOnline(false);
    rejectLargeValues(rig.phone.storage);
    await rig.account.storage.writeValue('large', 'x'.repeat(MAX_VALUE_LENGTH));

    await scanCheckpoints(rig, [1]);
    await rig.launchApp();
    await reconnectPhone(rig);

    expect(getDeliveredPayloads(rig)).toEqual([buildQrPayload(1)]);
  });
});
