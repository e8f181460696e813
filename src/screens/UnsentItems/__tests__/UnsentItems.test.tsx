import { screen } from '@testing-library/react-native';

import { buildQrPayload } from '../../../../dev/testing/records';
import { pressControl, renderApp } from '../../../../dev/testing/renderApp';
import { getDeliveredPayloads, MINUTE_MS, scanCheckpoints } from '../../../../dev/testing/sync';
import { advanceTime, createOnShiftRig } from '../../../../dev/testing/TestRig';

async function openFailedScan() {
  const rig = await createOnShiftRig();
  rig.server.setFault({ errorCode: 'unknown_checkpoint', status: 422 }, 'POST /scans');
  await scanCheckpoints(rig, [1]);
  rig.server.setFault(undefined);
  await renderApp(rig);
  await pressControl('1 item could not be sent.');
  return rig;
}

describe('Unsent items screen', () => {
  it('gives the reason for a failure', async () => {
    await openFailedScan();

    expect(screen.getByText(/^The code had been replaced/)).toBeOnTheScreen();
  });

  it('sends a failed item on Retry', async () => {
    const rig = await openFailedScan();

    await pressControl('Retry');

    expect(getDeliveredPayloads(rig)).toEqual([buildQrPayload(1)]);
    expect(screen.getByText('Everything is sent')).toBeOnTheScreen();
  });

  it('keeps the item when Discard is canceled', async () => {
    const rig = await openFailedScan();

    await pressControl('Discard');
    await pressControl('Cancel');

    expect(rig.account.queues.records.failedCount).toBe(1);
  });

  it('removes the item when Discard is confirmed', async () => {
    const rig = await openFailedScan();

    await pressControl('Discard');
    await pressControl('Discard for good');

    expect(rig.account.queues.records.itemCount).toBe(0);
  });

  it('shows all waiting pings as one row', async () => {
    const rig = await createOnShiftRig();
    rig.phone.device.setOnline(false);
    await advanceTime(2 * MINUTE_MS);
    await scanCheckpoints(rig, [1]);
    await advanceTime(MINUTE_MS);
    await renderApp(rig);

    await pressControl(/^No network/);

    expect(screen.getByText('3 location updates')).toBeOnTheScreen();
  });

  it('offers no Discard for a refused item of the SOS queue', async () => {
    const rig = await createOnShiftRig();
    rig.server.setFault(422, 'POST /sos');
    const alertSender = rig.account.queues.sos.register('test', {
      send: () => rig.account.apiClient.post('/sos', {}),
    });
    await alertSender.enqueue({ body: {}, id: 'alert', label: 'SOS alert' });
    await advanceTime();
    rig.phone.device.setOnline(false);
    await renderApp(rig);

    await pressControl(/^No network/);

    expect(screen.getByText('SOS alert')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();
  });
});
