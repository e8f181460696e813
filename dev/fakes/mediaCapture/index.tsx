import type { ReactElement, RefObject } from 'react';
import type {
  CapturedFile,
  MediaCaptureAdapter,
  Recording,
  StartRecording,
  VideoCameraProps,
} from '@/adapters/mediaCapture';
import type { TextStore } from '../storage';
import type { SampleName } from './source';

import { useEffect, useEffectEvent } from 'react';
import { Image, StyleSheet } from 'react-native';

import { FakeMediaFiles } from './files';
import { placeholderSource, SAMPLES } from './source';

const LEVEL_INTERVAL_MS = 100;

/** Every capture gives a sample file, however long the recording ran. */
export class FakeMediaCapture implements MediaCaptureAdapter {
  readonly files: FakeMediaFiles;
  isRecording = false;
  /** What the user picks from the library. Null cancels. */
  librarySample: null | SampleName = 'photo';
  source = placeholderSource;
  readonly VideoCamera = createVideoCamera(
    () => this.buildSample('photo').uri,
    (maxDurationS) => this.startRecording('video', maxDurationS),
  );

  constructor(store: TextStore = new Map()) {
    this.files = new FakeMediaFiles(store, () => this.source);
  }

  buildSample(name: SampleName): CapturedFile {
    return { ...SAMPLES[name], uri: this.source.getSampleUri(name) };
  }

  async captureView(view: RefObject<unknown>): Promise<CapturedFile> {
    return { durationS: null, mime: 'image/png', uri: await this.source.renderView(view.current) };
  }

  async pickFromLibrary(): Promise<CapturedFile | null> {
    return this.librarySample && this.buildSample(this.librarySample);
  }

  async startAudioRecording(
    maxDurationS: number,
    onLevel: (level: number) => void,
  ): Promise<Recording> {
    const recording = await this.startRecording('audio', maxDurationS);
    const timer = setInterval(() => onLevel(Math.random()), LEVEL_INTERVAL_MS);
    void recording.file.then(() => clearInterval(timer));
    return recording;
  }

  async takePhoto(): Promise<CapturedFile> {
    return this.buildSample('photo');
  }

  private async startRecording(name: SampleName, maxDurationS: number): Promise<Recording> {
    this.isRecording = true;
    let stop = (): void => undefined;
    const file = new Promise<CapturedFile>((resolve) => {
      const timer = setTimeout(() => stop(), maxDurationS * 1000);
      stop = () => {
        clearTimeout(timer);
        this.isRecording = false;
        resolve(this.buildSample(name));
      };
    });
    return { file, stop };
  }
}

function createVideoCamera(
  getSceneUri: () => string,
  startRecording: StartRecording,
): (props: VideoCameraProps) => ReactElement {
  return function FakeVideoCamera({ isTorchOn, onReady }) {
    const handleStart = useEffectEvent(() => onReady({ hasTorch: true, startRecording }));
    useEffect(() => handleStart(), []);
    return (
      <Image
        accessibilityLabel="Camera image"
        source={{ uri: getSceneUri() }}
        style={[StyleSheet.absoluteFill, { opacity: isTorchOn ? 1 : 0.6 }]}
      />
    );
  };
}
