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

  describe('filtered to another site', () => {
    async function openFilteredDashboard(records) {
      const sites = [buildSite(), buildSite({ id: 'site-2', name: 'Mill Court' })];
      await openDashboard({ sites, ...records });
      await pressControl(/All sites/);
      await pressControl(/Mill Court/, 'radio');
    }

    it('hides a routine alert', async () => {
      await openFilteredDashboard({ patrolAlerts: [buildPatrolAlert({ kind: 'low_battery' })] });

      expect(screen.queryByText('Low battery: Amara Okafor')).not.toBeOnTheScreen();
    });

    it('shows a call for help', async () => {
      await openFilteredDashboard({ responses: [buildResponse()] });

      expect(screen.getByText('Intruder seen: Amara Okafor')).toBeOnTheScreen();
    });

    it('shows an SOS', async () => {
      await openFilteredDashboard({ sosAlerts: [buildOpenSos()] });

      expect(screen.getByText('SOS: Amara Okafor')).toBeOnTheScreen();
    });
  });
});
