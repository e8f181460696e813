import { Platform } from 'react-native';
import Sound from 'react-native-sound';
import { VolumeManager } from 'react-native-volume-manager';

import { createNativeAlarm } from '../alarm';

jest.mock('react-native-sound', () => ({
  __esModule: true,
  default: Object.assign(jest.fn(), { MAIN_BUNDLE: '', setCategory: jest.fn() }),
}));
jest.mock('react-native-volume-manager', () => ({
  VolumeManager: { getVolume: jest.fn(), setVolume: jest.fn() },
}));

let alarm;
let player;
let systemVolume;

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  systemVolume = 0.4;
  player = {
    getCurrentTime: (callback) => callback(0.5),
    play: jest.fn().mockReturnThis(),
    release: jest.fn().mockReturnThis(),
    setNumberOfLoops: jest.fn().mockReturnThis(),
    stop: jest.fn().mockReturnThis(),
  };
  Sound.mockImplementation((_name, _directory, onLoad) => {
    setTimeout(onLoad, 10);
    return player;
  });
  VolumeManager.getVolume.mockImplementation(async () => ({ alarm: systemVolume, volume: 0.9 }));
  VolumeManager.setVolume.mockImplementation(async (volume) => {
    systemVolume = volume;
  });
  alarm = createNativeAlarm();
});

async function startLoadedAlarm() {
  alarm.startAlarm();
  await jest.advanceTimersByTimeAsync(10);
}

describe('native alarm', () => {
  it.each([
    ['android', ['Alarm', true]],
    ['ios', ['Playback', false]],
  ])('uses the category that silent mode does not mute on %s', async (platform, category) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await startLoadedAlarm();

    expect(Sound.setCategory).toHaveBeenCalledWith(...category);
  });

  it('loops once the siren has loaded', async () => {
    await startLoadedAlarm();

    expect(player.setNumberOfLoops).toHaveBeenCalledWith(-1);
    expect(player.play).toHaveBeenCalledTimes(1);
  });

  it('raises the alarm stream to full volume', async () => {
    await startLoadedAlarm();

    expect(VolumeManager.setVolume).toHaveBeenCalledWith(1, { type: 'alarm' });
  });

  it('plays when the volume cannot be changed', async () => {
    VolumeManager.getVolume.mockRejectedValue(new Error('Refused'));

    await startLoadedAlarm();

    expect(player.play).toHaveBeenCalled();
  });

  it('restores the original volume after a quick restart', async () => {
    await startLoadedAlarm();
    alarm.stopAlarm();
    await startLoadedAlarm();

    alarm.stopAlarm();
    await jest.advanceTimersByTimeAsync(0);

    expect(systemVolume).toBe(0.4);
  });

  it('creates one player for repeated starts', async () => {
    await startLoadedAlarm();

    await startLoadedAlarm();

    expect(Sound).toHaveBeenCalledTimes(1);
  });

  it('does not play when stopped during the load', async () => {
    alarm.startAlarm();

    alarm.stopAlarm();
    await jest.advanceTimersByTimeAsync(3000);

    expect(player.play).not.toHaveBeenCalled();
  });

  it('loads the siren again after a failed load', async () => {
    Sound.mockImplementationOnce((_name, _directory, onLoad) => {
      setTimeout(() => onLoad({ code: -1 }), 10);
      return player;
    });
    await startLoadedAlarm();

    await jest.advanceTimersByTimeAsync(1000);

    expect(Sound).toHaveBeenCalledTimes(2);
    expect(player.play).toHaveBeenCalledTimes(1);
  });

  it('starts in its own iOS category after the volume manager has changed it', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    VolumeManager.getVolume.mockImplementation(async () => {
      Sound.setCategory('Ambient');
      return { volume: 0.4 };
    });

    await startLoadedAlarm();

    expect(Sound.setCategory).toHaveBeenLastCalledWith('Playback', false);
  });

  it('restores the iOS category while the siren plays', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    await startLoadedAlarm();
    Sound.setCategory('PlayAndRecord');

    await jest.advanceTimersByTimeAsync(1000);

    expect(Sound.setCategory).toHaveBeenLastCalledWith('Playback', false);
  });

  it('plays again when the system has paused it', async () => {
    await startLoadedAlarm();

    await jest.advanceTimersByTimeAsync(2000);

    expect(player.play).toHaveBeenCalledTimes(2);
  });
});
