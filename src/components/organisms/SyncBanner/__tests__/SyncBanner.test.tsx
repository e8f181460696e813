import { screen } from '@testing-library/react-native';

import { buildQrPayload } from '../../../../../dev/testing/records';
import { performAction, pressControl, renderApp } from '../../../../../dev/testing/renderApp';
import { scanCheckpoints } from '../../../../../dev/testing/sync';
import { createOnShiftRig, createSignedInRig } from '../../../../../dev/testing/TestRig';

async function hangScanRequest(durationMs) {
  const rig = await createOnShiftRig();
  await renderApp(rig);
  rig.server.setFault('hang');
  await performAction(() => rig.account.scans.recordScan(buildQrPayload(1)), durationMs);
}

describe('SyncBanner', () => {
  it('counts the items of every queue while offline', async () => {
    const rig = await createOnShiftRig();
    rig.phone.device.setOnline(false);
    await scanCheckpoints(rig, [1, 2]);
    const uploads = rig.account.queues.uploads.register('test', {
      send: () => rig.account.apiClient.get('/me'),
    });
    await uploads.enqueue({ body: {}, id: 'upload', label: 'Upload' });

    await renderApp(rig);

    expect(screen.getByText('No network. 3 items saved to send.')).toBeOnTheScreen();
  });

  it('stays hidden while sending has taken 3 s', async () => {
    await hangScanRequest(3000);

    expect(screen.queryByText(/1 item/)).toBeNull();
  });

  it('shows once sending has taken 5 s', async () => {
    await hangScanRequest(5000);

    expect(screen.getByText(/1 item/)).toBeOnTheScreen();
  });

  it('renders only in the selected tab', async () => {
    const rig = await createOnShiftRig();
    rig.phone.device.setOnline(false);
    await renderApp(rig);

    await pressControl('Patrol', 'tab');

    expect(screen.getAllByText(/^No network/, { includeHiddenElements: true })).toHaveLength(1);
  });

  it('still reports slow sending on returning to a tab', async () => {
    const rig = await createOnShiftRig();
    await renderApp(rig);
    await pressControl('Patrol', 'tab');
    rig.server.setFault('hang');
    await performAction(() => rig.account.scans.recordScan(buildQrPayload(1)), 5000);

    await pressControl('Home', 'tab');

    expect(screen.getByText(/1 item/)).toBeOnTheScreen();
  });

  it('says when the phone cannot save', async () => {
    const rig = await createOnShiftRig();
    rig.phone.storage.isFull = true;
    await scanCheckpoints(rig, [1]);

    await renderApp(rig);

    expect(screen.getByText(/^This phone cannot save/)).toBeOnTheScreen();
  });

  it('tells an offline admin that alerts cannot arrive', async () => {
    const rig = await createSignedInRig('admin');
    rig.phone.device.setOnline(false);

    await renderApp(rig);

    expect(screen.getByText('No network. Alerts cannot arrive.')).toBeOnTheScreen();
  });
});
