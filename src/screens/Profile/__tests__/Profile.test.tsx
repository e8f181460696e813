import { screen } from '@testing-library/react-native';

import { buildQrPayload } from '../../../../dev/testing/records';
import { pressControl, renderApp } from '../../../../dev/testing/renderApp';
import { createOnShiftRig } from '../../../../dev/testing/TestRig';

async function openProfile(rig) {
  rig.server.setHandler('GET /deletion-requests', () => ({ items: [], nextCursor: null }));
  await renderApp(rig);
  await pressControl('Profile', 'tab');
}

async function createRigWithUnsentScan({ isStorageFull = false } = {}) {
  const rig = await createOnShiftRig();
  rig.phone.storage.isFull = isStorageFull;
  rig.server.setFault(500, 'POST /scans');
  await rig.account.scans.recordScan(buildQrPayload(1));
  return rig;
}

describe('Profile tab', () => {
  it('ends the shift on sign-out', async () => {
    const rig = await createOnShiftRig();
    await openProfile(rig);

    await pressControl('Sign out');
    await pressControl('Sign out');

    expect(rig.server.getRecords('POST /shifts/{shift_id}/end')).toHaveLength(1);
  });

  it('says how many items are unsent before sign-out', async () => {
    await openProfile(await createRigWithUnsentScan());

    await pressControl('Sign out');

    expect(screen.getByText(/^1 item not sent yet/)).toBeOnTheScreen();
  });

  it('offers no sign-out while an unsent item could not be stored', async () => {
    await openProfile(await createRigWithUnsentScan({ isStorageFull: true }));

    expect(screen.getByText('Free some space to save unsent items')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Sign out/ })).toBeNull();
  });

  it("offers no sign-out while I'm safe is unsent", async () => {
    const rig = await createOnShiftRig();
    rig.phone.device.setOnline(false);
    rig.account.sos.raiseSos();
    rig.account.sos.resolveSos();

    await openProfile(rig);

    expect(screen.getByText("Not until “I'm safe” has reached your admins")).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Sign out/ })).toBeNull();
  });

  it('disables the deletion request while an item is unsent', async () => {
    await openProfile(await createRigWithUnsentScan());

    await pressControl('Request data deletion');

    expect(screen.getAllByRole('button', { name: 'Request data deletion' }).at(-1)).toBeDisabled();
  });
});
