import type { ReactElement } from 'react';
import type { CameraVideoOutput } from 'react-native-vision-camera';
import type { CapturedFile, Recording, VideoCameraProps } from '@/adapters/mediaCapture';

import { CommonResolutions, useVideoOutput } from 'react-native-vision-camera';

import { BackCamera } from '../BackCamera';

/** 60 s at this rate is 30 MB. */
const BIT_RATE = 4_000_000;

async function startRecording(output: CameraVideoOutput, maxDurationS: number): Promise<Recording> {
  // iOS defaults to HEVC, which older Android phones cannot play. Android ignores the call.
  await output.setOutputSettings({ codec: 'h264' });
  const recorder = await output.createRecorder({ maxDuration: maxDurationS });
  let started: Promise<void> | undefined;
  const finished = new Promise<string>((resolve, reject) => {
    started = recorder.startRecording(resolve, reject);
  });
  await started;
  const startTime = Date.now();
  return {
    // `recordedDuration` is 0 once the recording has ended.
    file: finished.then((path): CapturedFile => ({
      durationS: Math.min((Date.now() - startTime) / 1000, maxDurationS),
      mime: 'video/mp4',
      uri: path,
    })),
    stop() {
      // It rejects when the recording has already ended; `file` reports the outcome either way.
      recorder.stopRecording().catch(() => undefined);
    },
  };
}

export function NativeVideoCamera({ isTorchOn, onError, onReady }: VideoCameraProps): ReactElement {
  const output = useVideoOutput({
    enableAudio: true,
    fileType: 'mp4',
    targetBitRate: BIT_RATE,
    targetResolution: CommonResolutions.HD_16_9,
  });
  return (
    <BackCamera
      isTorchOn={isTorchOn}
      onError={onError}
      onStarted={(hasTorch) =>
        onReady({
          hasTorch,
          startRecording: (maxDurationS) => startRecording(output, maxDurationS),
        })
      }
      output={output}
    />
  );
}
