import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../../dev/testing/renderApp';
import { TestRig } from '../../../../dev/testing/TestRig';

async function openHomeOnShift(rig) {
  await rig.signIn();
  await rig.startShift();
  await renderApp(rig);
}

describe('Home on shift', () => {
  it('says that the checkpoints are not loaded when their request fails', async () => {
    const rig = new TestRig();
    rig.server.setFault(503, 'GET /sites/{site_id}/checkpoints');

    await openHomeOnShift(rig);

    expect(screen.getByText('Not loaded yet')).toBeOnTheScreen();
  });

  it('says that there are no checkpoints when the site has none', async () => {
    const rig = new TestRig();
    rig.checkpoints = [];

    await openHomeOnShift(rig);

    expect(screen.getByText('No checkpoints')).toBeOnTheScreen();
  });
});
