import { fireEvent, screen } from '@testing-library/react-native';

import * as appTextModule from '@/components/atoms/AppText';

import { buildSite } from '../../../../dev/testing/records';
import { performAction, pressControl, renderApp } from '../../../../dev/testing/renderApp';
import { buildPcm, createTalkRig } from '../../../../dev/testing/talk';

async function openTalk(talkRig = createTalkRig('admin')) {
  await talkRig.rig.signIn();
  await renderApp(talkRig.rig);
  await pressControl('Talk', 'tab');
  await performAction(() => undefined);
  return talkRig;
}

async function activateTalkButton() {
  await performAction(() =>
    fireEvent(screen.getByRole('button', { name: 'Hold to talk' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'activate' },
    }),
  );
}

function getNewestBar() {
  return screen.getByTestId('level-meter', { includeHiddenElements: true }).children.at(-1);
}

afterEach(() => jest.restoreAllMocks());

describe('Talk tab', () => {
  it('lists the other members, online first', async () => {
    const talkRig = createTalkRig('admin');
    talkRig.socket.members.unshift({ id: 'guard-2', isOnline: false, name: 'Ada', role: 'guard' });

    await openTalk(talkRig);

    const subtitles = screen.getAllByText(/, (on|off)line$/).map((node) => node.props.children);
    expect(subtitles).toEqual(['Secretary, online', 'Guard, offline']);
  });

  it('goes live through the accessibility action', async () => {
    await openTalk();

    await activateTalkButton();

    expect(screen.getByText("You're live, 0:00")).toBeOnTheScreen();
  });

  it('stops on the second accessibility action', async () => {
    const { audio } = await openTalk();
    await activateTalkButton();

    await activateTalkButton();

    expect(audio.isCapturing).toBe(false);
  });

  it('tells the speaker that nobody is listening', async () => {
    const talkRig = createTalkRig('admin');
    talkRig.socket.members[0].isOnline = false;
    await openTalk(talkRig);

    await activateTalkButton();

    expect(screen.getByText('Nobody is listening')).toBeOnTheScreen();
  });

  it('counts down the last seconds of a transmission', async () => {
    const { audio } = await openTalk();
    await activateTalkButton();

    for (let elapsedMs = 0; elapsedMs < 55_000; elapsedMs += 5000) {
      await performAction(() => audio.emitChunk(buildPcm(100)), 5000);
    }

    expect(screen.getByText('5 s left')).toBeOnTheScreen();
  });

  it('says "Channel busy" while someone else speaks', async () => {
    const { socket } = await openTalk();
    await performAction(() => socket.setSpeaker(socket.echoSpeaker));

    await activateTalkButton();

    expect(screen.getByText('Channel busy')).toBeOnTheScreen();
  });

  it('says "Reconnecting" until the socket is back', async () => {
    const { socket } = await openTalk();

    await performAction(() => socket.dropConnection());
    expect(screen.getByText('Reconnecting')).toBeOnTheScreen();

    await performAction(() => undefined, 1100);
    expect(screen.getByText('1 listening')).toBeOnTheScreen();
  });

  it('offers the settings when the microphone is denied', async () => {
    const talkRig = createTalkRig('admin');
    talkRig.rig.phone.permissions.deniedNames.add('microphone');
    await openTalk(talkRig);

    await pressControl('Open settings');

    expect(talkRig.rig.phone.permissions.openedSettings).toEqual(['microphone']);
  });

  it("joins the picked site's channel", async () => {
    const talkRig = createTalkRig('admin');
    talkRig.rig.sites.push(buildSite({ id: 'site-2', name: 'Mill Court' }));
    await openTalk(talkRig);

    await pressControl(/Harbour Yard/);
    await pressControl('Mill Court', 'radio');

    expect(talkRig.socket.openPath).toBe('/talk/site-2');
  });

  it('leaves the channel when another tab is opened', async () => {
    const { socket } = await openTalk();

    await pressControl('Profile', 'tab');

    expect(socket.openPath).toBeNull();
  });

  it('renders only the meter again for a new level', async () => {
    // Every other part of the screen draws text.
    const textRenderSpy = jest.spyOn(appTextModule, 'AppText');
    const { socket } = await openTalk();
    await performAction(() => socket.setSpeaker(socket.echoSpeaker));
    expect(textRenderSpy).toHaveBeenCalled();
    textRenderSpy.mockClear();
    const previousStyle = getNewestBar().props.style;

    await performAction(() => socket.sendAudio(buildPcm(100, 64)));

    expect(getNewestBar().props.style).not.toEqual(previousStyle);
    expect(textRenderSpy).not.toHaveBeenCalled();
  });
});
