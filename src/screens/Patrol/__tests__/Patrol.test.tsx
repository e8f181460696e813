import { screen } from '@testing-library/react-native';

import { performAction, pressControl, renderApp } from '../../../../dev/testing/renderApp';
import { createRoundsRig } from '../../../../dev/testing/rounds';
import { HOUR_MS, scanCheckpoints, skipTime } from '../../../../dev/testing/sync';

describe('Patrol tab', () => {
  it('lists every checkpoint as not scanned in the next round', async () => {
    const rig = await createRoundsRig(120);
    await scanCheckpoints(rig, [1, 2]);
    await renderApp(rig);
    await pressControl('Patrol', 'tab');

    await performAction(() => skipTime(2 * HOUR_MS));

    expect(screen.getAllByText('Not scanned this round')).toHaveLength(3);
  });
});
