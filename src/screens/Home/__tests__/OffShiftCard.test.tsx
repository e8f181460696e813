import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../../../dev/testing/renderApp';
import { scanCheckpoints } from '../../../../dev/testing/sync';
import { createOnShiftRig } from '../../../../dev/testing/TestRig';

describe('Home off shift', () => {
  it('shows the last shift with its count', async () => {
    const rig = await createOnShiftRig();
    await scanCheckpoints(rig, [1]);
    await renderApp(rig);

    await pressControl('End shift');
    await pressControl('End shift now');

    expect(screen.getByText('Last shift')).toBeOnTheScreen();
    expect(screen.getByText(/, 1\/3 done$/)).toBeOnTheScreen();
  });
});
