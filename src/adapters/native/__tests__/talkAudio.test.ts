import { unlink, writeFile } from '@dr.pogodin/react-native-fs';
import LiveAudioStream from 'react-native-live-audio-stream';
import Sound from 'react-native-sound';

import { createNativeTalkAudio } from '../talkAudio';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  mkdir: jest.fn(async () => undefined),
  unlink: jest.fn(async () => undefined),
  writeFile: jest.fn(async () => undefined),
}));

jest.mock('react-native-live-audio-stream', () => ({
  init: jest.fn(),
  on: jest.fn(),
  start: jest.fn(),
  stop: jest.fn(),
}));

jest.mock('react-native-sound', () =>
  Object.assign(jest.fn(), { setCategory: jest.fn(), setMode: jest.fn() }),
);

const sound = { play: jest.fn((onEnd) => onEnd(true)), release: jest.fn() };

function mockSoundLoad(error) {
  Sound.mockImplementation((_path, _basePath, onLoad) => {
    void Promise.resolve(error).then(onLoad);
    return sound;
  });
}

function emitData(base64) {
  LiveAudioStream.on.mock.lastCall[1](base64);
}

beforeEach(() => {
  jest.clearAllMocks();
  mockSoundLoad(null);
});

describe('capture', () => {
  it('requests 100 ms chunks of 16 kHz mono PCM', () => {
    createNativeTalkAudio().startCapture(jest.fn());

    expect(LiveAudioStream.init.mock.calls).toMatchObject([
      [{ bitsPerSample: 16, bufferSize: 3200, channels: 1, sampleRate: 16_000 }],
    ]);
  });

  it('initializes the recorder once', () => {
    const audio = createNativeTalkAudio();

    audio.startCapture(jest.fn())();
    jest.advanceTimersByTime(300);
    audio.startCapture(jest.fn());

    expect(LiveAudioStream.init).toHaveBeenCalledTimes(1);
  });

  it('decodes each chunk', () => {
    const onChunk = jest.fn();
    createNativeTalkAudio().startCapture(onChunk);

    emitData('AQIDBA==');

    expect(onChunk).toHaveBeenCalledWith(Uint8Array.of(1, 2, 3, 4));
  });

  it('ignores a chunk that arrives after the stop', () => {
    const onChunk = jest.fn();
    createNativeTalkAudio().startCapture(onChunk)();

    emitData('AQIDBA==');

    expect(onChunk).not.toHaveBeenCalled();
  });

  it('leaves 300 ms between a stop and the next start', () => {
    const audio = createNativeTalkAudio();
    audio.startCapture(jest.fn())();

    audio.startCapture(jest.fn());
    jest.advanceTimersByTime(299);
    expect(LiveAudioStream.start).toHaveBeenCalledTimes(1);

    jest.advanceTimersByTime(1);
    expect(LiveAudioStream.start).toHaveBeenCalledTimes(2);
  });

  it('cancels a delayed start on an early stop', () => {
    const audio = createNativeTalkAudio();
    audio.startCapture(jest.fn())();

    audio.startCapture(jest.fn())();
    jest.advanceTimersByTime(300);

    expect(LiveAudioStream.start).toHaveBeenCalledTimes(1);
  });

  it('returns to the loudspeaker after the stop', () => {
    createNativeTalkAudio().startCapture(jest.fn())();

    expect(Sound.setCategory).toHaveBeenCalledWith('Playback', false);
  });
});

describe('playback', () => {
  it('plays the segment from a file', async () => {
    const segment = await createNativeTalkAudio().loadSegment(Uint8Array.of(1, 2, 3, 4));

    await segment.play();

    expect(writeFile).toHaveBeenCalledWith('/caches/talk/1.wav', 'AQIDBA==', 'base64');
    expect(Sound).toHaveBeenCalledWith('/caches/talk/1.wav', '', expect.any(Function));
  });

  it('deletes the file on release', async () => {
    const segment = await createNativeTalkAudio().loadSegment(new Uint8Array(2));

    segment.release();

    expect(sound.release).toHaveBeenCalledTimes(1);
    expect(unlink).toHaveBeenCalledWith('/caches/talk/1.wav');
  });

  it('deletes a file that fails to load', async () => {
    mockSoundLoad({ code: -1 });

    await expect(createNativeTalkAudio().loadSegment(new Uint8Array(2))).rejects.toThrow();

    expect(unlink).toHaveBeenCalledWith('/caches/talk/1.wav');
  });

  it('deletes at launch the files that a killed app left', () => {
    createNativeTalkAudio();

    expect(unlink).toHaveBeenCalledWith('/caches/talk');
  });
});
