import { fireEvent, screen } from '@testing-library/react-native';

import { performAction, pressControl } from '../../../../dev/testing/renderApp';
import { getAttachedKinds, openForm } from './formRig';

describe('signature', () => {
  it('cannot be used while the pad is empty', async () => {
    await openForm();

    await pressControl('Sign the report');

    expect(screen.getByRole('button', { name: 'Use this signature' })).toBeDisabled();
  });

  it('is attached once drawn', async () => {
    const rig = await openForm();
    await pressControl('Sign the report');
    const event = { nativeEvent: { locationX: 10, locationY: 20 } };
    await performAction(() =>
      fireEvent(screen.getByLabelText('Signature pad'), 'responderGrant', event),
    );

    await pressControl('Use this signature');

    expect(getAttachedKinds(rig)).toEqual(['image_signature']);
    expect(screen.getByRole('button', { name: 'Sign again' })).toBeOnTheScreen();
  });
});
