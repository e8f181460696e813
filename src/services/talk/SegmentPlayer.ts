import type { LoadedSegment, TalkAudioAdapter } from '@/adapters/talkAudio';

import { BYTES_PER_MS } from '@/adapters/talkAudio';
import { awaitWithTimeout } from '@/utils/timeouts';

import { encodeWav } from './pcm';
import { Segmenter } from './Segmenter';

/** A phone call pauses the player, which then never reports the end. */
const PLAYBACK_GRACE_MS = 1000;

interface Handlers {
  onError: (error: unknown) => void;
  /** Everything before `endInput` has played. */
  onFinished: () => void;
}

interface Segment {
  durationMs: number;
  sound: LoadedSegment;
}

/** Plays a PCM stream as consecutive files, and loads the next while one plays. */
export class SegmentPlayer {
  private isInputEnded = false;
  private isLoading = false;
  private isStopped = false;
  private nextSegment: null | Segment = null;
  private playingSegment: null | Segment = null;
  private readonly segmenter = new Segmenter();

  constructor(
    private readonly audio: TalkAudioAdapter,
    private readonly handlers: Handlers,
  ) {}

  appendChunk(pcm: Uint8Array): void {
    this.isInputEnded = false;
    this.segmenter.appendChunk(pcm);
    this.advancePlayback();
  }

  endInput(): void {
    this.isInputEnded = true;
    this.advancePlayback();
  }

  /** Discards what has not played. The player cannot be used afterwards. */
  stopPlayback(): void {
    this.isStopped = true;
    this.playingSegment?.sound.release();
    this.nextSegment?.sound.release();
  }

  private advancePlayback(): void {
    if (this.nextSegment && !this.playingSegment) {
      void this.playSegment(this.nextSegment);
      this.nextSegment = null;
    }
    if (this.nextSegment || this.isLoading) {
      return;
    }
    const pcm = this.segmenter.takeSegment(this.isInputEnded);
    if (pcm) {
      void this.loadSegment(pcm);
    } else if (this.isInputEnded && !this.playingSegment) {
      this.handlers.onFinished();
    }
  }

  private async loadSegment(pcm: Uint8Array): Promise<void> {
    this.isLoading = true;
    const sound = await this.audio.loadSegment(encodeWav(pcm)).catch(this.handlers.onError);
    this.isLoading = false;
    if (this.isStopped) {
      sound?.release();
      return;
    }
    this.nextSegment = sound ? { durationMs: pcm.length / BYTES_PER_MS, sound } : null;
    this.advancePlayback();
  }

  private async playSegment(segment: Segment): Promise<void> {
    this.playingSegment = segment;
    await awaitWithTimeout(segment.sound.play(), segment.durationMs + PLAYBACK_GRACE_MS);
    if (!this.isStopped) {
      this.playingSegment = null;
      // The next segment starts before this one is released, which shortens the gap.
      this.advancePlayback();
      segment.sound.release();
    }
  }
}
