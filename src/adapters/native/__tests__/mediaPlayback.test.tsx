import { act, render } from '@testing-library/react-native';
import { createSound } from 'react-native-nitro-sound';
import Video from 'react-native-video';

import { createNativeMediaPlayback } from '../mediaPlayback';

jest.mock('react-native-nitro-sound', () => ({ createSound: jest.fn() }));
jest.mock('react-native-sound', () => ({ setCategory: jest.fn() }));
jest.mock('react-native-video', () => jest.fn());

const { AudioOutput, VideoOutput } = createNativeMediaPlayback();

function buildProps() {
  return {
    isPlaying: true,
    onEnd: jest.fn(),
    onError: jest.fn(),
    onLoad: jest.fn(),
    onProgress: jest.fn(),
    seekRequest: { positionS: 4 },
    uri: 'https://api.test/clip',
  };
}

function renderAudio() {
  const loading = { reject: undefined, resolve: undefined };
  const sound = {
    addPlaybackEndListener: jest.fn(),
    addPlayBackListener: jest.fn(),
    pausePlayer: jest.fn(async () => ''),
    removePlaybackEndListener: jest.fn(),
    removePlayBackListener: jest.fn(),
    resumePlayer: jest.fn(async () => ''),
    seekToPlayer: jest.fn(async () => ''),
    setSubscriptionDuration: jest.fn(),
    startPlayer: () =>
      new Promise((resolve, reject) => Object.assign(loading, { reject, resolve })),
    stopPlayer: jest.fn(async () => ''),
  };
  jest.mocked(createSound).mockReturnValue(sound);
  const props = buildProps();
  return {
    ...render(<AudioOutput {...props} />),
    failLoading: () => act(async () => loading.reject(new Error('HTTP 401'))),
    finishLoading: () => act(async () => loading.resolve()),
    props,
    sound,
  };
}

function renderVideo() {
  const seek = jest.fn();
  jest.mocked(Video).mockImplementation(({ ref }) => {
    ref.current = { seek };
    return null;
  });
  const props = buildProps();
  const getVideoProps = () => jest.mocked(Video).mock.lastCall[0];
  return { ...render(<VideoOutput {...props} />), getVideoProps, props, seek };
}

describe('AudioOutput', () => {
  it('reports progress in seconds', () => {
    const { props, sound } = renderAudio();

    sound.addPlayBackListener.mock.calls[0][0]({ currentPosition: 1500 });

    expect(props.onProgress).toHaveBeenCalledWith(1.5);
  });

  it('seeks in milliseconds once the file has loaded', async () => {
    const { finishLoading, sound } = renderAudio();

    await finishLoading();

    expect(sound.seekToPlayer.mock.calls).toEqual([[4000]]);
  });

  it('applies a pause that was made while loading', async () => {
    const { finishLoading, props, rerender, sound } = renderAudio();
    rerender(<AudioOutput {...props} isPlaying={false} />);

    await finishLoading();

    expect(sound.pausePlayer).toHaveBeenCalledTimes(1);
  });

  it('resumes after a pause', async () => {
    const { finishLoading, props, rerender, sound } = renderAudio();
    await finishLoading();
    rerender(<AudioOutput {...props} isPlaying={false} />);

    rerender(<AudioOutput {...props} />);

    expect(sound.resumePlayer).toHaveBeenCalledTimes(1);
  });

  it('stops a file that finishes loading after the unmount', async () => {
    const { finishLoading, sound, unmount } = renderAudio();
    unmount();
    expect(sound.stopPlayer).not.toHaveBeenCalled();

    await finishLoading();

    expect(sound.stopPlayer).toHaveBeenCalledTimes(1);
  });

  it('reports a file that does not load', async () => {
    const { failLoading, props } = renderAudio();

    await failLoading();

    expect(props.onError).toHaveBeenCalledTimes(1);
  });
});

describe('VideoOutput', () => {
  it('seeks only once the file has loaded', () => {
    const { getVideoProps, seek } = renderVideo();
    expect(seek).not.toHaveBeenCalled();

    act(() => getVideoProps().onLoad({ naturalSize: { orientation: 'landscape' } }));

    expect(seek).toHaveBeenCalledWith(4);
  });

  it('reports a portrait picture', () => {
    const { getVideoProps, props } = renderVideo();

    act(() => getVideoProps().onLoad({ naturalSize: { orientation: 'portrait' } }));

    expect(props.onLoad).toHaveBeenCalledWith(true);
  });

  it('pauses without loading the source again', () => {
    const { getVideoProps, props, rerender } = renderVideo();
    const { source } = getVideoProps();

    rerender(<VideoOutput {...props} isPlaying={false} />);

    expect(getVideoProps().paused).toBe(true);
    expect(getVideoProps().source).toBe(source);
  });
});
