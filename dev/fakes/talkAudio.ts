import type { LoadedSegment, TalkAudioAdapter } from '@/adapters/talkAudio';

import { BYTES_PER_MS } from '@/adapters/talkAudio';
import { WAV_HEADER_BYTES } from '@/services/talk/pcm';

import { captureMicrophone, decodeSegment } from './browserAudio';

const MAX_RECORDED_SEGMENTS = 200;

function createSilentSegment(pcm: Uint8Array): LoadedSegment {
  return {
    play: () => new Promise((resolve) => setTimeout(resolve, pcm.length / BYTES_PER_MS)),
    release: () => undefined,
  };
}

/** In a browser it records and plays. Under Jest, `emitChunk` is the microphone. */
export class FakeTalkAudio implements TalkAudioAdapter {
  /** Loaded and not yet released. */
  loadedSegmentCount = 0;
  /** The PCM of the latest segments that started to play, oldest first. */
  playedSegments: Uint8Array[] = [];
  usesBrowserAudio = typeof AudioContext !== 'undefined';
  private onChunk: ((pcm: Uint8Array) => void) | null = null;

  get isCapturing(): boolean {
    return this.onChunk !== null;
  }

  emitChunk(pcm: Uint8Array): void {
    this.onChunk?.(pcm);
  }

  async loadSegment(wav: Uint8Array): Promise<LoadedSegment> {
    const pcm = wav.subarray(WAV_HEADER_BYTES);
    const segment = this.usesBrowserAudio ? await decodeSegment(wav) : createSilentSegment(pcm);
    this.loadedSegmentCount += 1;
    return {
      play: () => {
        this.playedSegments = [...this.playedSegments, pcm].slice(-MAX_RECORDED_SEGMENTS);
        return segment.play();
      },
      release: () => {
        this.loadedSegmentCount -= 1;
        segment.release();
      },
    };
  }

  startCapture(onChunk: (pcm: Uint8Array) => void): () => void {
    let isStopped = false;
    this.onChunk = onChunk;
    const stopMicrophone = this.usesBrowserAudio
      ? captureMicrophone((pcm) => isStopped || onChunk(pcm))
      : undefined;
    return () => {
      isStopped = true;
      this.onChunk = null;
      stopMicrophone?.();
    };
  }
}
