import type { AccountCore } from '@/services/account/AccountCore';

import { SegmentPlayer } from './SegmentPlayer';

/** Plays what others say, while nothing more important holds the audio session. */
export class Receiver {
  /** Once something takes the audio session, the rest of that transmission is not played. */
  private isMuted = false;
  private playback: null | { player: SegmentPlayer; releaseFocus: () => void } = null;

  constructor(private readonly core: AccountCore) {}

  beginTransmission(): void {
    this.isMuted = false;
  }

  endTransmission(): void {
    this.playback?.player.endInput();
  }

  playChunk(pcm: Uint8Array): void {
    if (!this.playback && !this.isMuted) {
      this.startPlayback();
    }
    this.playback?.player.appendChunk(pcm);
  }

  stopPlayback(): void {
    this.playback?.player.stopPlayback();
    this.playback?.releaseFocus();
    this.playback = null;
  }

  private startPlayback(): void {
    const { adapters, audioFocus } = this.core;
    const releaseFocus = audioFocus.acquireFocus('talk', () => {
      this.isMuted = true;
      this.stopPlayback();
    });
    if (releaseFocus) {
      const player = new SegmentPlayer(adapters.talkAudio, {
        onError: (error) => adapters.crashReports.reportError(error),
        onFinished: () => this.stopPlayback(),
      });
      this.playback = { player, releaseFocus };
    }
  }
}
