import { buildResponse } from '../../../../dev/testing/alerts';
import { buildQrPayload } from '../../../../dev/testing/records';
import { advanceTime, createSignedInRig } from '../../../../dev/testing/TestRig';

describe('QuickResponseService', () => {
  it("sends at once while a scan waits for the shift's first fix", async () => {
    const rig = await createSignedInRig();
    rig.server.setHandler('POST /responses', ({ body }) => buildResponse(body));
    rig.phone.location.hasSignal = false;
    await rig.startShift();
    await rig.account.scans.recordScan(buildQrPayload(1));

    await rig.account.quickResponses.sendResponse('medical', '');
    await advanceTime();

    expect(rig.server.getRecords('POST /responses')).toMatchObject([{ preset: 'medical' }]);
  });
});
