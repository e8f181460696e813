import { screen } from '@testing-library/react-native';

import { performAction, pressControl, renderApp } from '../../../../../dev/testing/renderApp';
import { createTalkRig } from '../../../../../dev/testing/talk';

describe('Speaker banner', () => {
  it('leads a guard on shift from Home to the channel', async () => {
    const { rig, socket } = createTalkRig();
    await rig.signIn();
    await rig.startShift();
    await renderApp(rig);
    await performAction(() => socket.setSpeaker(socket.echoSpeaker));

    await pressControl('Mei is speaking');

    expect(screen.getByText('Secretary, speaking')).toBeOnTheScreen();
  });
});
