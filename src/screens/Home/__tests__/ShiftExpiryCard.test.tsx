import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../../../dev/testing/renderApp';
import { HOUR_MS, MINUTE_MS, skipTime } from '../../../../dev/testing/sync';
import { createOnShiftRig } from '../../../../dev/testing/TestRig';

const BEFORE_EXPIRY_MS = 14 * HOUR_MS - 10 * MINUTE_MS;
const AFTER_EXPIRY_MS = 14 * HOUR_MS + 10 * MINUTE_MS;

async function createRigWithShiftAge(ageMs) {
  const rig = await createOnShiftRig();
  await skipTime(ageMs);
  return rig;
}

describe('"Start a new shift"', () => {
  it.each([
    ['before', BEFORE_EXPIRY_MS],
    ['after', AFTER_EXPIRY_MS],
  ])('replaces the shift in one tap %s the 14-hour end', async (_name, ageMs) => {
    const rig = await createRigWithShiftAge(ageMs);
    await renderApp(rig);

    await pressControl('Start a new shift');

    expect(rig.server.getRecords('POST /shifts/{shift_id}/end')).toHaveLength(1);
    expect(rig.server.getRecords('POST /shifts')).toHaveLength(2);
    expect(screen.queryByText('Start a new shift')).toBeNull();
  });

  it('explains a missing location permission after the end', async () => {
    const rig = await createRigWithShiftAge(AFTER_EXPIRY_MS);
    rig.phone.permissions.deniedNames.add('location');
    await renderApp(rig);

    await pressControl('Start a new shift');

    expect(screen.getByText('Location is needed to start')).toBeOnTheScreen();
  });

  it('opens the settings of a missing location permission before the end', async () => {
    const rig = await createRigWithShiftAge(BEFORE_EXPIRY_MS);
    rig.phone.permissions.deniedNames.add('location');
    await renderApp(rig);

    await pressControl('Start a new shift');

    expect(rig.phone.permissions.openedSettings).toEqual(['location']);
    expect(rig.server.getRecords('POST /shifts')).toHaveLength(1);
  });
});
