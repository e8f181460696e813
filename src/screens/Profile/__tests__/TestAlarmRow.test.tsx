import { pressControl, renderApp } from '../../../../dev/testing/renderApp';
import { createSignedInRig } from '../../../../dev/testing/TestRig';

describe('TestAlarmRow', () => {
  it('rings the alarm without sending an SOS', async () => {
    const rig = await createSignedInRig('guard');
    await renderApp(rig);
    await pressControl('Profile', 'tab');

    await pressControl(/Test the alarm/);

    expect(rig.phone.alarm.isRinging).toBe(true);
    expect(rig.server.getRequests('POST /sos')).toEqual([]);
  });
});
