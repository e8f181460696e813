import { screen } from '@testing-library/react-native';

import { performAction, pressControl, renderApp } from '../../../../dev/testing/renderApp';
import { listOrders, MINUTE_MS } from '../../../../dev/testing/sync';
import { TestRig } from '../../../../dev/testing/TestRig';
import { buildGuard } from './guards';

async function openDashboardWithGuards(guards, rig = new TestRig('admin')) {
  rig.server.setHandler('GET /guards-on-shift', () => guards);
  await rig.signIn();
  await renderApp(rig);
  await performAction(() => undefined);
  return rig;
}

describe('GuardsOnShift', () => {
  it('shows last seen, battery and progress', async () => {
    await openDashboardWithGuards([buildGuard('Tomas Berg', 2 * MINUTE_MS)]);

    expect(screen.getByText('Live, seen 2 min ago')).toBeOnTheScreen();
    expect(screen.getByLabelText('Battery 42%')).toBeOnTheScreen();
    expect(screen.getByLabelText('2 of 3 checkpoints')).toBeOnTheScreen();
  });

  it('turns a position stale after 5 minutes, also while the server is unreachable', async () => {
    const rig = await openDashboardWithGuards([buildGuard('Tomas Berg', 295_000)]);
    expect(screen.getByText('1 live')).toBeOnTheScreen();

    await performAction(() => rig.server.setFault(500), 12_000);

    expect(screen.getByText('1 stale, 5 min')).toBeOnTheScreen();
  });

  it('polls every 10 s', async () => {
    const rig = await openDashboardWithGuards([]);

    await performAction(
      () => rig.server.setHandler('GET /guards-on-shift', () => [buildGuard('Tomas Berg')]),
      10_100,
    );

    expect(screen.getByLabelText('Tomas Berg, live')).toBeOnTheScreen();
  });

  it('keeps the list usable in a build with no map', async () => {
    const rig = new TestRig('admin');
    rig.phone.MapCanvas = null;
    await openDashboardWithGuards([buildGuard('Tomas Berg')], rig);

    await pressControl('Call Tomas Berg');

    expect(screen.getByText('The map is not available.')).toBeOnTheScreen();
    expect(rig.phone.device.dialedNumbers).toEqual(['+44 7700 900103']);
  });

  it('shows a notice when the tiles do not load', async () => {
    const rig = new TestRig('admin');
    rig.phone.MapCanvas = () => null;
    await openDashboardWithGuards([buildGuard('Tomas Berg')], rig);

    await performAction(() => undefined, 15_000);

    expect(screen.getByText('The map could not be loaded.')).toBeOnTheScreen();
  });

  it('offers the guards beyond the first three in a full list', async () => {
    await openDashboardWithGuards(listOrders(5).map((order) => buildGuard(`Guard ${order}`)));
    expect(screen.queryByText('Guard 4')).toBeNull();

    await pressControl('See all 5 guards');

    expect(screen.getByText('Guard 5')).toBeOnTheScreen();
  });
});
