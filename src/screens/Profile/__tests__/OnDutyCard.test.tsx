import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createAdminRig } from '../../../../dev/testing/alerts';
import { pressControl, renderApp } from '../../../../dev/testing/renderApp';

async function openProfile(platformName, deniedPermissions = []) {
  const rig = await createAdminRig();
  deniedPermissions.forEach((name) => rig.phone.permissions.deniedNames.add(name));
  await renderApp(rig);
  jest.replaceProperty(Platform, 'OS', platformName);
  await pressControl('Profile', 'tab');
  return rig;
}

afterEach(() => jest.restoreAllMocks());

describe('OnDutyCard', () => {
  it('stops the foreground service on Android when switched off', async () => {
    const rig = await openProfile('android');

    await pressControl('On duty', 'switch');

    expect(rig.phone.notifications.ongoingNotification).toBeNull();
  });

  it('says on Android to open the app after a restart', async () => {
    await openProfile('android');

    expect(screen.getByText(/Reopen it after a phone restart or force stop/)).toBeOnTheScreen();
  });

  it('opens the setting for denied full-screen alerts', async () => {
    const rig = await openProfile('android', ['fullScreenAlerts']);

    await pressControl(/Full-screen alerts/);

    expect(rig.phone.permissions.openedSettings).toEqual(['fullScreenAlerts']);
  });

  it('says on iPhone that e-mail is the alert, and has no switch', async () => {
    await openProfile('ios');

    expect(screen.getByText('On iPhone, e-mail is the alert')).toBeOnTheScreen();
    expect(screen.queryByRole('switch', { name: 'On duty' })).not.toBeOnTheScreen();
  });
});
