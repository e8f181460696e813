import { screen } from '@testing-library/react-native';

import { performAction, renderApp } from '../../../../dev/testing/renderApp';
import { createRoundsRig } from '../../../../dev/testing/rounds';
import { HOUR_MS, scanCheckpoints, skipTime } from '../../../../dev/testing/sync';

async function openHome(scannedOrders, intervalMinutes = 120) {
  const rig = await createRoundsRig(intervalMinutes);
  await scanCheckpoints(rig, scannedOrders);
  await renderApp(rig);
  return rig;
}

describe('rounds on Home', () => {
  it("shows the round's progress and due time", async () => {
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

  it("keeps the shift's count in the ring in the next round", async () => {
    await openHome([1, 2, 3]);

    await performAction(() => skipTime(2 * HOUR_MS));

    expect(screen.getByRole('img', { name: '3 of 3 checked' })).toBeOnTheScreen();
  });

  it('shows no round at a site with no interval', async () => {
    await openHome([1], null);

    expect(screen.queryByText(/^Round/)).toBeNull();
  });
});
