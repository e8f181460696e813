import { screen } from '@testing-library/react-native';

import { performAction, pressControl, renderApp } from '../../../../dev/testing/renderApp';
import { createOnShiftRig } from '../../../../dev/testing/TestRig';

describe('tracking on Home', () => {
  it('shows "GPS good" with a current fix', async () => {
    await renderApp(await createOnShiftRig());

    expect(screen.getByText('GPS good')).toBeOnTheScreen();
  });

  it('warns when location is switched off', async () => {
    const rig = await createOnShiftRig();
    await renderApp(rig);

    await performAction(() => (rig.phone.location.isEnabled = false), 5000);

    expect(screen.getByText('GPS off')).toBeOnTheScreen();
    expect(screen.getByText(/^Location is off/)).toBeOnTheScreen();
  });

  it('opens the settings of a missing permission', async () => {
    const rig = await createOnShiftRig();
    rig.phone.permissions.deniedNames.add('batteryExemption');
    await renderApp(rig);

    await pressControl(/Allow background use/);

    expect(rig.phone.permissions.openedSettings).toEqual(['batteryExemption']);
  });
});
