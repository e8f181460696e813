import { screen } from '@testing-library/react-native';

import { fillField, pressControl, renderApp } from '../../../../dev/testing/renderApp';
import { TestRig } from '../../../../dev/testing/TestRig';

async function submitSignIn(rig) {
  await rig.launchApp();
  await renderApp(rig);
  await fillField('E-mail', ' name@example.com ');
  await fillField('Password', 'a password');
  await pressControl('Sign in');
}

describe('Sign-in screen', () => {
  it.each([
    ['guard', 'Home'],
    ['admin', 'Dashboard'],
    ['secretary', 'Summary'],
  ])('routes the %s to %s', async (role, tabName) => {
    await submitSignIn(new TestRig(role));

    expect(screen.getByRole('tab', { name: tabName })).toBeSelected();
  });

  it('says when the password is wrong', async () => {
    const rig = new TestRig();
    rig.server.setFault({ errorCode: 'invalid_credentials', status: 401 });

    await submitSignIn(rig);

    expect(screen.getByText('Incorrect e-mail or password')).toBeOnTheScreen();
  });

  it('says when there is no connection', async () => {
    const rig = new TestRig();
    rig.phone.device.setOnline(false);

    await submitSignIn(rig);

    expect(screen.getByText(/No connection/)).toBeOnTheScreen();
  });
});
