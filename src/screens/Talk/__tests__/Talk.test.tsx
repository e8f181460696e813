import { fireEvent, screen } from '@testing-library/react-native';

import * as appTextModule from '@/components/atoms/AppText';

import { buildSite } from '../../../../dev/testing/records';
import { performAction, pressControl, renderApp } from '../../../../dev/testing/renderApp';
import { buildPcm, createTalkRig } from '../../../../dev/testing/talk';

async function openTalk(context = createTalkRig('admin')) {
  await context.rig.signIn();
  await renderApp(context.rig);
  await pressControl('Talk', 'tab');
  await performAction(() => undefined);
  return context;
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

describe('Talk tab', () => {
  it('lists the other members, online first', async () => {
    const context = createTalkRig('admin');
    context.socket.members.unshift({ id: 'guard-2', isOnline: false, name: 'Ada', role: 'guard' });

    await openTalk(context);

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
    const context = createTalkRig('admin');
    context.socket.members[0].isOnline = false;
    await openTalk(context);

    await activateTalkButton();

    expect(screen.getByText('Nobody is listening')).toBeOnTheScreen();
  });

  it('counts down the last seconds of a transmission', async () => {
    const { audio } = await openTalk();
    await activateTalkButton();

    for (let step = 0; step < 11; step++) {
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
    const context = createTalkRig('admin');
    context.rig.phone.permissions.deniedNames.add('microphone');
    await openTalk(context);

    await pressControl('Open settings');

    expect(context.rig.phone.permissions.openedSettings).toEqual(['microphone']);
  });

  it("joins the picked site's channel", async () => {
    const context = createTalkRig('admin');
    context.rig.sites.push(buildSite({ id: 'site-2', name: 'Mill Court' }));
    await openTalk(context);

    await pressControl(/Harbour Yard/);
    await pressControl('Mill Court', 'radio');

    expect(context.socket.openPath).toBe('/talk/site-2');
  });

  it('leaves the channel with the tab', async () => {
    const { socket } = await openTalk();

    await pressControl('Profile', 'tab');

    expect(socket.openPath).toBeNull();
  });

  it('renders only the meter again for a new level', async () => {
    // Every other part of the screen draws text.
    const renderText = jest.spyOn(appTextModule, 'AppText');
    const { socket } = await openTalk();
    await performAction(() => socket.setSpeaker(socket.echoSpeaker));
    expect(renderText).toHaveBeenCalled();
    renderText.mockClear();
    const previousStyle = getNewestBar().props.style;

    await performAction(() => socket.sendAudio(buildPcm(100, 64)));

    expect(getNewestBar().props.style).not.toEqual(previousStyle);
    expect(renderText).not.toHaveBeenCalled();
  });
});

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
