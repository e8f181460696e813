import { fireEvent, screen } from '@testing-library/react-native';

import { setAppState } from '../../dev/testing/appState';
import { performAction, pressControl, renderApp } from '../../dev/testing/renderApp';
import { SosRoutes } from '../../dev/testing/sos';
import { createSignedInRig } from '../../dev/testing/TestRig';

async function launchWithLockedKeychain() {
  const rig = await createSignedInRig();
  new SosRoutes(rig);
  rig.phone.storage.isKeychainLocked = true;
  await rig.launchApp();
  await renderApp(rig);
  return rig;
}

async function launchWithCorruptValue(role = 'guard') {
  const rig = await createSignedInRig(role);
  rig.phone.storage.store.set(`v1/${rig.user.id}/queue/records/1`, 'not JSON');
  rig.phone.device.setOnline(false);
  await rig.launchApp();
  await renderApp(rig);
  return rig;
}

/** What a screen reader does in place of the hold. */
async function raiseSos() {
  const button = screen.getByRole('button', { name: 'SOS' });
  await performAction(() => fireEvent(button, 'accessibilityAction'));
}

describe('a launch with a locked keychain', () => {
  it('opens the account when the unlocked app comes to the foreground', async () => {
    const rig = await launchWithLockedKeychain();
    rig.phone.storage.isKeychainLocked = false;

    await performAction(() => setAppState('active'));

    expect(screen.getByRole('button', { name: 'Start shift' })).toBeOnTheScreen();
  });

  it('says what to do when Try again fails', async () => {
    await launchWithLockedKeychain();

    await pressControl('Try again');

    expect(screen.getByText(/Restart the phone/)).toBeOnTheScreen();
  });

  it('rings for an SOS', async () => {
    const rig = await launchWithLockedKeychain();

    await raiseSos();

    expect(rig.phone.alarm.isRinging).toBe(true);
  });

  it('does not say that the SOS is saved', async () => {
    await launchWithLockedKeychain();

    await raiseSos();

    expect(screen.getByText(/^Keep the app open/)).toBeOnTheScreen();
  });

  it('opens the dialer', async () => {
    const rig = await launchWithLockedKeychain();
    await raiseSos();

    await pressControl('Call for help');

    expect(rig.phone.device.dialedNumbers).toEqual(['']);
  });

  it('shows the SOS as sent once the keychain is readable', async () => {
    const rig = await launchWithLockedKeychain();
    await raiseSos();

    await performAction(() => (rig.phone.storage.isKeychainLocked = false), 2100);

    expect(screen.getByText(/^Alert (and location )?sent$/)).toBeOnTheScreen();
  });
});

describe('a launch with a corrupt stored value and no network', () => {
  it("calls the admin's stored number", async () => {
    const rig = await launchWithCorruptValue();
    await raiseSos();

    await pressControl('Call Daniel Reyes');

    expect(rig.phone.device.dialedNumbers).toEqual(['+44 7700 900101']);
  });

  it('shows an admin no SOS button', async () => {
    await launchWithCorruptValue('admin');

    expect(screen.queryByRole('button', { name: 'SOS' })).toBeNull();
  });
});
