import { screen } from '@testing-library/react-native';

import {
  fillField,
  performAction,
  pressControl,
  renderApp,
} from '../../../../dev/testing/renderApp';
import { createOnShiftRig, createSignedInRig, TestRig } from '../../../../dev/testing/TestRig';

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

describe('Sign-in screen of an expired session', () => {
  async function renderExpiredSession(rig) {
    rig.account.session.setTokens(null);
    await renderApp(rig);
    return rig;
  }

  async function endShift() {
    await pressControl('End shift');
    await pressControl('End shift now');
  }

  it('stops the location watch after "End shift"', async () => {
    const rig = await renderExpiredSession(await createOnShiftRig());

    await endShift();

    expect(rig.phone.location.isWatching).toBe(false);
  });

  it("sends the shift's end after the next sign-in", async () => {
    const rig = await renderExpiredSession(await createOnShiftRig());
    await endShift();

    await performAction(() => rig.signIn());

    expect(rig.server.getRecords('POST /shifts/{shift_id}/end')).toHaveLength(1);
  });

  it('has no "End shift" off shift', async () => {
    await renderExpiredSession(await createSignedInRig());

    expect(screen.queryByRole('button', { name: 'End shift' })).toBeNull();
  });
});
