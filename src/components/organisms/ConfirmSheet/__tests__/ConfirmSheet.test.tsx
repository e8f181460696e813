import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../../../../dev/testing/renderApp';
import { createSignedInRig } from '../../../../../dev/testing/TestRig';

async function failDeletionRequest() {
  const rig = await createSignedInRig('secretary');
  rig.server.setHandler('GET /deletion-requests', () => ({ items: [], nextCursor: null }));
  rig.server.setFault(500, 'POST /deletion-requests');
  await renderApp(rig);
  await pressControl('Profile', 'tab');
  // The profile's row opens the screen, whose button opens the sheet.
  await pressControl('Request data deletion');
  await pressControl('Request data deletion');
  await pressControl('Send request');
}

describe('ConfirmSheet', () => {
  it('shows why its request failed', async () => {
    await failDeletionRequest();

    expect(screen.getByRole('alert')).toBeOnTheScreen();
  });

  it('reopens without the error after Cancel', async () => {
    await failDeletionRequest();

    await pressControl('Cancel');
    await pressControl('Request data deletion');

    expect(screen.getByRole('button', { name: 'Send request' })).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });
});
