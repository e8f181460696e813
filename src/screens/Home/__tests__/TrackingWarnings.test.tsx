import { screen } from '@testing-library/react-native';

import { performAction, pressControl, renderApp } from '../../../../dev/testing/renderApp';
import { HOUR_MS, MINUTE_MS, skipTime } from '../../../../dev/testing/sync';
import { createOnShiftRig } from '../../../../dev/testing/TestRig';

describe('tracking on Home', () => {
  it('shows a good fix', async () => {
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

  it.each([
    ['before', -10],
    ['after', 10],
  ])('starts a new shift in one tap %s the 14-hour end', async (_name, minutes) => {
    const rig = await createOnShiftRig();
    await skipTime(14 * HOUR_MS + minutes * MINUTE_MS);
    await renderApp(rig);

    await pressControl('Start a new shift');

    expect(rig.server.getRecords('POST /shifts/{shift_id}/end')).toHaveLength(1);
    expect(rig.server.getRecords('POST /shifts')).toHaveLength(2);
    expect(screen.queryByText('Start a new shift')).toBeNull();
  });

  it('explains a missing location permission when a new shift is started after the end', async () => {
    const rig = await createOnShiftRig();
    await skipTime(14 * HOUR_MS + 10 * MINUTE_MS);
    rig.phone.permissions.deniedNames.add('location');
    await renderApp(rig);

    await pressControl('Start a new shift');

    expect(screen.getByText('Location is needed to start')).toBeOnTheScreen();
  });

  it('opens the location settings when a new shift is started before the end', async () => {
    const rig = await createOnShiftRig();
    await skipTime(14 * HOUR_MS - 10 * MINUTE_MS);
    rig.phone.permissions.deniedNames.add('location');
    await renderApp(rig);

    await pressControl('Start a new shift');

    expect(rig.phone.permissions.openedSettings).toEqual(['location']);
    expect(rig.server.getRecords('POST /shifts')).toHaveLength(1);
  });
});
