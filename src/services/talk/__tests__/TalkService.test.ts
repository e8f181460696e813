import { setAppState } from '../../../../dev/testing/appState';
import { SITE_ID } from '../../../../dev/testing/records';
import { buildPcm, createTalkRig } from '../../../../dev/testing/talk';
import { advanceTime } from '../../../../dev/testing/TestRig';

async function joinChannel() {
  const context = createTalkRig('secretary');
  await context.rig.signIn();
  const { audioFocus, store, talk } = context.rig.account;
  const leaveChannel = talk.viewChannel(SITE_ID);
  await advanceTime(10);
  return { ...context, audioFocus, getState: () => store.getState().talk, leaveChannel, talk };
}

async function startTransmitting() {
  const context = await joinChannel();
  context.talk.startTransmission();
  await advanceTime(10);
  return context;
}

async function startReceiving(durationMs) {
  const context = await joinChannel();
  context.socket.setSpeaker(context.socket.echoSpeaker);
  context.socket.sendAudio(buildPcm(durationMs));
  await advanceTime();
  return context;
}

describe('joining', () => {
  it('opens no socket until a shift starts or it is viewed', async () => {
    const { rig, socket } = createTalkRig();

    await rig.signIn();

    expect(socket.openPath).toBeNull();
  });

  it("joins the shift's channel with no screen", async () => {
    const { rig, socket } = createTalkRig();
    await rig.signIn();

    await rig.startShift();

    expect(socket.openPath).toBe(`/talk/${SITE_ID}`);
  });

  it('rejoins when the app is relaunched on shift', async () => {
    const { rig, socket } = createTalkRig();
    await rig.signIn();
    await rig.startShift();

    await rig.launchApp();

    expect(socket.openPath).toBe(`/talk/${SITE_ID}`);
  });

  it('leaves when the channel is no longer viewed', async () => {
    const { leaveChannel, socket } = await joinChannel();

    leaveChannel();

    expect(socket.openPath).toBeNull();
  });

  it('leaves when the account stops', async () => {
    const { rig, socket } = await joinChannel();

    rig.account.stop();

    expect(socket.openPath).toBeNull();
  });

  it('reports reconnecting when the first connection does not open', async () => {
    const { rig, socket } = createTalkRig();
    socket.isResponding = false;
    await rig.signIn();
    await rig.startShift();

    await advanceTime(5000);

    expect(rig.account.store.getState().talk.connection).toBe('reconnecting');
  });
});

describe('transmitting', () => {
  it('sends each chunk while the button is held', async () => {
    const { audio, socket } = await startTransmitting();

    audio.emitChunk(buildPcm(100, 7));
    await advanceTime(10);

    expect(socket.receivedChunks).toEqual([buildPcm(100, 7)]);
  });

  it('plays the echo of a transmission', async () => {
    const { audio, talk } = await startTransmitting();

    audio.emitChunk(buildPcm(100, 7));
    talk.stopTransmission();
    await advanceTime(10);

    expect(audio.playedSegments).toEqual([buildPcm(100, 7)]);
  });

  it('frees the channel and the microphone on release', async () => {
    const { audio, socket, talk } = await startTransmitting();

    talk.stopTransmission();
    await advanceTime(10);

    expect(socket.receivedCommands).toEqual(['start_transmission', 'stop_transmission']);
    expect(audio.isCapturing).toBe(false);
  });

  it('stays idle when the answer arrives after the release', async () => {
    const { getState, talk } = await joinChannel();

    talk.startTransmission();
    talk.stopTransmission();
    await advanceTime(10);

    expect(getState().transmission).toEqual({ status: 'idle' });
  });

  it.each(['busy', 'duration_exceeded', 'audio_timeout'])('ends on %s', async (status) => {
    const { audio, getState, socket } = await startTransmitting();

    socket.sendControlFrame({ status, type: 'transmission' });

    expect(getState().transmission).toEqual({ failure: status, status: 'failed' });
    expect(audio.isCapturing).toBe(false);
  });

  it('keeps playing the speaker when the user presses too', async () => {
    const { audio, talk } = await startReceiving(400);

    talk.startTransmission();

    expect(audio.isCapturing).toBe(false);
    expect(audio.loadedSegmentCount).toBe(1);
  });

  it('stops when the app goes to the background', async () => {
    const { audio } = await startTransmitting();

    setAppState('background');

    expect(audio.isCapturing).toBe(false);
  });
});

describe('receiving', () => {
  it('plays the remainder when the speaker stops or drops', async () => {
    const { audio, socket } = await startReceiving(100);

    socket.setSpeaker(null);
    await advanceTime();

    expect(audio.playedSegments).toEqual([buildPcm(100)]);
  });

  it('does not interrupt a clip that the user starts during a transmission', async () => {
    const { audioFocus, socket } = await startReceiving(400);
    const onLost = jest.fn();
    audioFocus.acquireFocus('playback', onLost);

    socket.sendAudio(buildPcm(400));

    expect(onLost).not.toHaveBeenCalled();
  });
});

describe('the SOS alarm', () => {
  it('stops the microphone', async () => {
    const { audio, audioFocus } = await startTransmitting();

    audioFocus.acquireFocus('alarm', jest.fn());

    expect(audio.isCapturing).toBe(false);
  });

  it('stops playback', async () => {
    const { audio, audioFocus } = await startReceiving(400);

    audioFocus.acquireFocus('alarm', jest.fn());

    expect(audio.loadedSegmentCount).toBe(0);
  });

  it('keeps a new transmission from playing', async () => {
    const { audio, audioFocus, socket } = await joinChannel();
    audioFocus.acquireFocus('alarm', jest.fn());

    socket.setSpeaker(socket.echoSpeaker);
    socket.sendAudio(buildPcm(400));
    await advanceTime();

    expect(audio.playedSegments).toEqual([]);
  });

  it('keeps the microphone from starting', async () => {
    const { audio, audioFocus, talk } = await joinChannel();
    audioFocus.acquireFocus('alarm', jest.fn());

    talk.startTransmission();

    expect(audio.isCapturing).toBe(false);
  });
});

describe('a lost connection', () => {
  it('stops the microphone', async () => {
    const { audio, socket } = await startTransmitting();

    socket.dropConnection();

    expect(audio.isCapturing).toBe(false);
  });

  it('plays no old audio after the recovery', async () => {
    const { audio, socket } = await startReceiving(300);
    socket.dropConnection();
    await advanceTime(1100);

    socket.setSpeaker(socket.echoSpeaker);
    socket.sendAudio(buildPcm(400, 2));
    await advanceTime();

    expect(audio.playedSegments).toEqual([buildPcm(400, 2)]);
  });

  it('is detected when the server stops acknowledging a transmission', async () => {
    const { getState, socket } = await startTransmitting();

    socket.isResponding = false;
    await advanceTime(6000);

    expect(getState().connection).toBe('reconnecting');
  });

  it('is not assumed while the server acknowledges', async () => {
    const { audio, getState } = await startTransmitting();

    for (let second = 0; second < 10; second++) {
      audio.emitChunk(buildPcm(100));
      await advanceTime(1000);
    }

    expect(getState().transmission.status).toBe('live');
  });
});
