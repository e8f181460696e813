import { screen } from '@testing-library/react-native';

import { buildSite } from '../../../../dev/testing/records';
import { performAction, pressControl, renderApp } from '../../../../dev/testing/renderApp';
import { createRoundsRig } from '../../../../dev/testing/rounds';
import { HOUR_MS, reconnectPhone, scanCheckpoints, skipTime } from '../../../../dev/testing/sync';

async function openHome(scannedOrders, minutes: null | number = 120) {
  const rig = await createRoundsRig(minutes);
  await scanCheckpoints(rig, scannedOrders);
  await renderApp(rig);
  return rig;
}

describe("a guard's rounds", () => {
  it("shows the round's progress and due time on Home", async () => {
    await openHome([1]);

    expect(screen.getByText('Round 1: 1 of 3')).toBeOnTheScreen();
    expect(screen.getByText('Due by 00:00')).toBeOnTheScreen();
  });

  it('says when the next round starts once this one is complete', async () => {
    await openHome([1, 2, 3]);

    expect(screen.getByText('Next at 00:00')).toBeOnTheScreen();
  });

  it('points to the first checkpoint again in the next round', async () => {
    await openHome([1, 2, 3]);

    await performAction(() => skipTime(2 * HOUR_MS));

    expect(screen.getByText('Round 2: 0 of 3')).toBeOnTheScreen();
    expect(screen.getByText('Main gate')).toBeOnTheScreen();
  });

  it("keeps the shift's count in the ring", async () => {
    await openHome([1, 2, 3]);

    await performAction(() => skipTime(2 * HOUR_MS));

    expect(screen.getByRole('img', { name: '3 of 3 checked' })).toBeOnTheScreen();
  });

  it("clears Patrol's list in the next round", async () => {
    await openHome([1, 2]);
    await pressControl(/^Patrol/, 'tab');

    await performAction(() => skipTime(2 * HOUR_MS));

    expect(screen.getAllByText('Not scanned this round')).toHaveLength(3);
  });

  it('sends the interval that an offline shift started with', async () => {
    const rig = await createRoundsRig();
    rig.sites = [buildSite({ roundIntervalMinutes: 30 })];

    await reconnectPhone(rig);

    expect(rig.server.getRecords('POST /shifts')).toMatchObject([{ roundIntervalMinutes: 120 }]);
  });

  it('shows no round at a site with no interval', async () => {
    await openHome([1], null);

    expect(screen.queryByText(/^Round/)).toBeNull();
  });
});
