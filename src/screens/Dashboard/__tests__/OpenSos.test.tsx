import { screen } from '@testing-library/react-native';

import { buildOpenSos } from '../../../../dev/testing/alerts';
import { performAction, pressControl } from '../../../../dev/testing/renderApp';
import { openDashboard } from './openDashboard';

function openDashboardWithSos(fields?) {
  return openDashboard({ sosAlerts: [buildOpenSos(fields)] });
}

async function acknowledgeSos() {
  const rig = await openDashboardWithSos();
  rig.server.setHandler('POST /sos/{alert_id}/acknowledge', () => {
    rig.sosAlerts = [buildOpenSos({ ackByName: 'Daniel Reyes', state: 'acknowledged' })];
    return rig.sosAlerts[0];
  });
  await pressControl('Acknowledge');
  return rig;
}

describe("an admin's SOS", () => {
  it('stops ringing after Acknowledge', async () => {
    const rig = await acknowledgeSos();

    expect(rig.phone.alarm.isRinging).toBe(false);
  });

  it('stays on the dashboard after Acknowledge', async () => {
    await acknowledgeSos();

    expect(screen.getByText('Acknowledged by Daniel Reyes')).toBeOnTheScreen();
  });

  it('can be silenced when Acknowledge cannot reach the server', async () => {
    const rig = await openDashboardWithSos();
    await performAction(() => rig.phone.device.setOnline(false));
    await pressControl('Acknowledge');

    await pressControl('Silence for 1 minute');

    expect(rig.phone.alarm.isRinging).toBe(false);
    expect(screen.getByText(/^Not acknowledged\. No connection/)).toBeOnTheScreen();
  });

  it('says when its e-mail failed', async () => {
    await openDashboardWithSos({ emailState: 'failed' });

    expect(screen.getByText(/^E-mail failed/)).toBeOnTheScreen();
  });

  it('calls the guard', async () => {
    const rig = await openDashboardWithSos();

    await pressControl('Call');

    expect(rig.phone.device.dialedNumbers).toEqual(['+44 7700 900102']);
  });

  it('shows the number and keeps ringing on a device that cannot call', async () => {
    const rig = await openDashboardWithSos();
    jest.spyOn(rig.phone.device, 'callPhoneNumber').mockRejectedValue(new Error('No dialer'));

    await pressControl('Call');

    expect(screen.getByText('Dial +44 7700 900102')).toBeOnTheScreen();
    expect(rig.phone.alarm.isRinging).toBe(true);
  });

  it('shows to an admin who has no site', async () => {
    await openDashboard({ sites: [], sosAlerts: [buildOpenSos({ siteId: null, siteName: null })] });

    expect(screen.getByText('SOS: Amara Okafor')).toBeOnTheScreen();
  });

  it('opens from the banner of another tab', async () => {
    await openDashboardWithSos();
    await pressControl('Profile', 'tab');

    await pressControl(/Respond/);

    expect(screen.getByText('SOS raised')).toBeOnTheScreen();
  });

  it('opens from the banner of a pushed screen', async () => {
    await openDashboardWithSos();
    await pressControl('Profile', 'tab');
    await pressControl(/^Change password/);

    await pressControl(/Respond/);

    expect(screen.getByText('SOS raised')).toBeOnTheScreen();
  });

  it('has no banner on its own screen', async () => {
    await openDashboardWithSos();

    await pressControl(/^SOS: Amara/);

    expect(screen.queryByText('Respond')).not.toBeOnTheScreen();
  });

  it("opens from its notification, with the position's age", async () => {
    const rig = await openDashboardWithSos({ positionAt: '2027-01-08T21:53:00Z' });

    await performAction(() => rig.phone.notifications.pressLatestNotification());

    expect(screen.getByText('Position taken 7 min ago')).toBeOnTheScreen();
  });

  it('says when the position is unknown', async () => {
    await openDashboardWithSos({ lat: null, lng: null, positionAt: null });

    await pressControl(/^SOS: Amara/);

    expect(screen.getByText('Position unknown')).toBeOnTheScreen();
  });

  it('warns when alerts cannot be checked', async () => {
    const rig = await openDashboard();
    rig.server.setFault(500, 'GET /sos');

    await performAction(() => rig.sendPush('sos'), 2000);

    expect(screen.getByText(/^Could not check for SOS alerts/)).toBeOnTheScreen();
  });
});
