import { screen } from '@testing-library/react-native';

import { buildUser } from '../../../../dev/testing/records';
import { pressControl } from '../../../../dev/testing/renderApp';
import { openDashboard } from './openDashboard';

describe('AlertSetupNotices', () => {
  it('asks an admin with no phone number for one', async () => {
    await openDashboard({ user: buildUser('admin', { phone: null }) });

    await pressControl(/^Add your phone number/);

    expect(screen.getByLabelText('Phone number')).toBeOnTheScreen();
  });

  it('asks for the notification permission', async () => {
    const rig = await openDashboard();

    expect(rig.phone.permissions.requestedNames).toContain('notifications');
  });
});
