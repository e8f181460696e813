import type { AlarmAdapter } from '@/adapters/alarm';

import { Platform } from 'react-native';
import Sound from 'react-native-sound';
import { VolumeManager } from 'react-native-volume-manager';

/** In Android's res/raw and in the iOS bundle. */
const SOUND_FILE_NAME = 'sos_alarm.wav';
const PLAYBACK_CHECK_INTERVAL_MS = 1000;
const LOOP_FOREVER = -1;

function setAudioCategory(): void {
  if (Platform.OS === 'android') {
    // Mixing skips Android's audio focus, so no other app can pause the siren.
    Sound.setCategory('Alarm', true);
  } else {
    Sound.setCategory('Playback', false);
  }
}

/** Returns the function that stops the siren. */
function loopSiren(): () => void {
  let isStopped = false;
  let previousSeconds: number | undefined;
  let hasLoadFailed = false;

  function loadSiren(): Sound {
    hasLoadFailed = false;
    const newSound = new Sound(SOUND_FILE_NAME, Sound.MAIN_BUNDLE, (error) => {
      if (error) {
        hasLoadFailed = true;
      } else if (isStopped) {
        newSound.release();
      } else {
        // On iOS the volume manager sets a category that silent mode mutes when it is first used.
        setAudioCategory();
        newSound.setNumberOfLoops(LOOP_FOREVER).play();
      }
    });
    return newSound;
  }

  setAudioCategory();
  let sound = loadSiren();
  const timer = setInterval(() => {
    // On iOS, a recorder or camera that is still starting or stopping can change the category.
    setAudioCategory();
    if (hasLoadFailed) {
      sound = loadSiren();
      return;
    }
    // A call, or a library that deactivates the iOS audio session, pauses the player while
    // isPlaying() stays true. play() activates the session again.
    sound.getCurrentTime((seconds) => {
      if (seconds === previousSeconds && !isStopped) {
        sound.play();
      }
      previousSeconds = seconds;
    });
  }, PLAYBACK_CHECK_INTERVAL_MS);
  return () => {
    isStopped = true;
    clearInterval(timer);
    sound.stop().release();
  };
}

export function createNativeAlarm(): AlarmAdapter {
  let stopSiren: (() => void) | undefined;
  let originalVolume: number | undefined;
  let lastVolumeChange = Promise.resolve();

  /** In call order, so that a restart cannot read full volume as the original. */
  function enqueueVolumeChange(change: () => Promise<void>): void {
    // The system can refuse a change. The siren then plays at the current volume.
    lastVolumeChange = lastVolumeChange.then(change).catch(() => undefined);
  }

  return {
    startAlarm() {
      if (stopSiren) {
        return;
      }
      stopSiren = loopSiren();
      enqueueVolumeChange(async () => {
        // Android also reports each stream's volume, which the library's type omits.
        const volumes: { alarm?: number; volume: number } = await VolumeManager.getVolume();
        originalVolume = volumes.alarm ?? volumes.volume;
        await VolumeManager.setVolume(1, { type: 'alarm' });
      });
    },
    stopAlarm() {
      stopSiren?.();
      stopSiren = undefined;
      enqueueVolumeChange(async () => {
        const volume = originalVolume;
        originalVolume = undefined;
        if (volume !== undefined) {
          await VolumeManager.setVolume(volume, { type: 'alarm' });
        }
      });
    },
  };
}
