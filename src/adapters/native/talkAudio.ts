import type { LoadedSegment, TalkAudioAdapter } from '@/adapters/talkAudio';

import { CachesDirectoryPath, mkdir, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import LiveAudioStream from 'react-native-live-audio-stream';
import Sound from 'react-native-sound';

import {
  BYTES_PER_MS,
  BYTES_PER_SAMPLE,
  CHUNK_DURATION_MS,
  SAMPLE_RATE_HZ,
} from '@/adapters/talkAudio';

const SEGMENT_DIRECTORY = `${CachesDirectoryPath}/talk`;
/** Android's recording thread outlives `stop` by one read, and would stop the next capture. */
const RESTART_DELAY_MS = 300;

/** Capture leaves iOS on the earpiece, and the alarm leaves Android on the alarm stream. */
function routeToLoudspeaker(): void {
  // When asked to mix, the library adds an option that iOS refuses for this category.
  Sound.setCategory('Playback', Platform.OS === 'android');
  Sound.setMode('Default');
}

/** Rejects only if the path does not exist, which is the intended result. */
function deletePath(path: string): Promise<void> {
  return unlink(path).catch(() => undefined);
}

function loadSound(path: string): Promise<Sound> {
  return new Promise((resolve, reject) => {
    const sound = new Sound(path, '', (error) => {
      if (error) {
        reject(new Error(`Talk segment failed to load: ${JSON.stringify(error)}`));
      } else {
        resolve(sound);
      }
    });
  });
}

class NativeTalkAudio implements TalkAudioAdapter {
  private isRecorderInitialized = false;
  private isRestartBlocked = false;
  private pendingStart: (() => void) | null = null;
  private segmentCount = 0;
  /** Removes the segments that were playing when the app was last killed. */
  private readonly staleSegmentDeletion = deletePath(SEGMENT_DIRECTORY);

  async loadSegment(wav: Uint8Array): Promise<LoadedSegment> {
    // Before the first await: afterwards the alarm may hold the audio session.
    routeToLoudspeaker();
    this.segmentCount += 1;
    const path = `${SEGMENT_DIRECTORY}/${this.segmentCount}.wav`;
    await this.staleSegmentDeletion;
    try {
      // The system may clear the caches directory at any time.
      await mkdir(SEGMENT_DIRECTORY);
      await writeFile(path, fromByteArray(wav), 'base64');
      const sound = await loadSound(path);
      return {
        play: () => new Promise((resolve) => sound.play(() => resolve())),
        release() {
          sound.release();
          void deletePath(path);
        },
      };
    } catch (error) {
      void deletePath(path);
      throw error;
    }
  }

  startCapture(onChunk: (pcm: Uint8Array) => void): () => void {
    let isRecording = false;
    const start = (): void => {
      isRecording = true;
      this.startRecorder((base64) => {
        // Android delivers one more chunk after `stop`.
        if (isRecording) {
          onChunk(toByteArray(base64));
        }
      });
    };
    if (this.isRestartBlocked) {
      this.pendingStart = start;
    } else {
      start();
    }
    return () => {
      this.pendingStart = null;
      if (isRecording) {
        isRecording = false;
        this.stopRecorder();
      }
    };
  }

  private startRecorder(onData: (base64: string) => void): void {
    // On Android each `init` creates a recorder that is never released.
    if (!this.isRecorderInitialized) {
      this.isRecorderInitialized = true;
      LiveAudioStream.init({
        bitsPerSample: BYTES_PER_SAMPLE * 8,
        bufferSize: CHUNK_DURATION_MS * BYTES_PER_MS,
        channels: 1,
        sampleRate: SAMPLE_RATE_HZ,
        // The library's types require it; the library writes no file.
        wavFile: '',
      });
    }
    LiveAudioStream.on('data', onData);
    LiveAudioStream.start();
  }

  private stopRecorder(): void {
    // Android never settles this promise.
    void LiveAudioStream.stop();
    routeToLoudspeaker();
    this.isRestartBlocked = true;
    setTimeout(() => {
      this.isRestartBlocked = false;
      this.pendingStart?.();
      this.pendingStart = null;
    }, RESTART_DELAY_MS);
  }
}

export function createNativeTalkAudio(): TalkAudioAdapter {
  return new NativeTalkAudio();
}
