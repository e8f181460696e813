import { screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { performAction, renderApp } from '../../dev/testing/renderApp';
import { createSignedInRig } from '../../dev/testing/TestRig';

it('opens the account in the foreground after a launch with a locked keychain', async () => {
  const rig = await createSignedInRig();
  jest.spyOn(rig.phone.storage, 'readSecret').mockRejectedValueOnce(new Error('Locked'));
  await rig.launchApp();
  jest.mocked(AppState.addEventListener).mockClear();
  await renderApp(rig);
  const listeners = jest
    .mocked(AppState.addEventListener)
    .mock.calls.map(([, listener]) => listener);

  await performAction(() => listeners.forEach((listener) => listener('active')));

  expect(screen.getByRole('button', { name: 'SOS' })).toBeOnTheScreen();
});
