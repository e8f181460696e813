import { screen } from '@testing-library/react-native';

import { buildOpenSos, buildPatrolAlert, buildResponse } from '../../../../dev/testing/alerts';
import { buildSite } from '../../../../dev/testing/records';
import { performAction, pressControl } from '../../../../dev/testing/renderApp';
import { openDashboard } from './openDashboard';

describe('AttentionSection', () => {
  it('removes an acknowledged patrol alert', async () => {
    const rig = await openDashboard({ patrolAlerts: [buildPatrolAlert()] });
    rig.server.setHandler('POST /patrol-alerts/{alert_id}/acknowledge', () => {
      rig.patrolAlerts = [];
      return buildPatrolAlert();
    });

    await pressControl('Acknowledge No signal from Amara Okafor');

    expect(screen.queryByText('No signal: Amara Okafor')).not.toBeOnTheScreen();
  });

  it("opens a response's position from its notification", async () => {
    const rig = await openDashboard({ responses: [buildResponse()] });

    await performAction(() => rig.phone.notifications.pressLatestNotification());

    expect(screen.getByText('51.50000, 0.02000')).toBeOnTheScreen();
  });

  it('lists an older call for help before newer routine alerts', async () => {
    await openDashboard({
      patrolAlerts: [buildPatrolAlert({ kind: 'low_battery' })],
      responses: [
        buildResponse({ id: 'response-2', preset: 'all_clear', sentAt: '2027-01-08T21:59:00Z' }),
        buildResponse({ preset: 'fire', sentAt: '2027-01-08T21:50:00Z' }),
      ],
    });

    const labels = screen.getAllByText(/: Amara Okafor$/).map(({ props }) => props.children[0]);

    expect(labels).toEqual(['Fire/smoke', 'Low battery', 'All clear']);
  });

  it('follows the site filter, which never hides an SOS', async () => {
    await openDashboard({
      responses: [buildResponse()],
      sites: [buildSite(), buildSite({ id: 'site-2', name: 'Mill Court' })],
      sosAlerts: [buildOpenSos()],
    });

    await pressControl(/All sites/);
    await pressControl(/Mill Court/, 'radio');

    expect(screen.queryByText('Intruder seen: Amara Okafor')).not.toBeOnTheScreen();
    expect(screen.getByText('SOS: Amara Okafor')).toBeOnTheScreen();
  });
});
