import type { CapturedFile, Recording } from '@/adapters/mediaCapture';

import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import { createSound } from 'react-native-nitro-sound';

/** The library's default codec is AAC in an MPEG-4 container on both platforms. */
const SPEECH_SETTINGS = {
  AudioChannels: 1,
  AudioEncodingBitRate: 64_000,
  AudioSamplingRate: 44_100,
};
const PROGRESS_INTERVAL_S = 0.1;
const SILENCE_DB = -60;

export async function startAudioRecording(
  maxDurationS: number,
  onLevel: (level: number) => void,
): Promise<Recording> {
  const sound = createSound();
  const path = `${CachesDirectoryPath}/recording-${Date.now()}.m4a`;
  let durationS = 0;
  let stop = (): void => undefined;
  const stopRequest = new Promise<void>((resolve) => {
    stop = resolve;
  });

  async function finishRecording(): Promise<CapturedFile> {
    await stopRequest;
    sound.removeRecordBackListener();
    await sound.stopRecorder();
    return { durationS, mime: 'audio/mp4', uri: path };
  }

  sound.setSubscriptionDuration(PROGRESS_INTERVAL_S);
  // The recorder has no duration limit. Its own events enforce one, since JavaScript timers stall.
  sound.addRecordBackListener(({ currentMetering = SILENCE_DB, currentPosition }) => {
    durationS = Math.min(currentPosition / 1000, maxDurationS);
    onLevel(Math.max(0, Math.min(1, 1 - currentMetering / SILENCE_DB)));
    if (durationS === maxDurationS) {
      stop();
    }
  });
  await sound.startRecorder(path, SPEECH_SETTINGS, true);
  return { file: finishRecording(), stop };
}
