import { screen } from '@testing-library/react-native';

import { buildQrPayload } from '../../../../dev/testing/records';
import { performAction, pressControl, renderApp } from '../../../../dev/testing/renderApp';
import { createOnShiftRig } from '../../../../dev/testing/TestRig';

async function openScanner(rig) {
  await renderApp(rig);
  await pressControl('Scan checkpoint');
}

describe('Scan screen', () => {
  it('logs once while a code stays in view', async () => {
    const rig = await createOnShiftRig();
    await openScanner(rig);

    for (let frameIndex = 0; frameIndex < 10; frameIndex++) {
      await performAction(() => rig.phone.qrScanner.showCode(buildQrPayload(1)), 500);
    }

    expect(rig.phone.device.vibrations).toEqual(['success']);
  });

  it('titles a report with the checkpoint after "Report issue"', async () => {
    const rig = await createOnShiftRig();
    await openScanner(rig);
    await performAction(() => rig.phone.qrScanner.showCode(buildQrPayload(1)));

    await pressControl('Report issue');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Issue at Main gate');
  });

  it('says offline that a new label of the site cannot be checked', async () => {
    const rig = await createOnShiftRig();
    rig.phone.device.setOnline(false);
    await openScanner(rig);

    await performAction(() => rig.phone.qrScanner.showCode(buildQrPayload(4)));

    expect(screen.getByText("Can't be checked without a signal")).toBeOnTheScreen();
  });

  it('turns the torch on', async () => {
    await openScanner(await createOnShiftRig());

    await pressControl('Turn torch on');

    expect(screen.getByRole('button', { name: 'Turn torch off' })).toBeOnTheScreen();
  });

  it('offers the settings when the camera is denied', async () => {
    const rig = await createOnShiftRig();
    rig.phone.permissions.deniedNames.add('camera');
    await openScanner(rig);

    await pressControl('Open settings');

    expect(rig.phone.permissions.openedSettings).toEqual(['camera']);
  });
});
