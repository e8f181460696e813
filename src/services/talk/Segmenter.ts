import { BYTES_PER_MS } from '@/adapters/talkAudio';

/** Shorter segments lower the delay, but each boundary between two is a possible gap. */
const SEGMENT_DURATION_MS = 400;
/** Older audio is dropped, so that a stalled player does not fall ever further behind. */
const MAX_BACKLOG_MS = 3000;

/** Collects PCM chunks into segments for a player that plays only files. */
export class Segmenter {
  private backlog = new Uint8Array();

  appendChunk(pcm: Uint8Array): void {
    const merged = new Uint8Array(this.backlog.length + pcm.length);
    merged.set(this.backlog);
    merged.set(pcm, this.backlog.length);
    this.backlog = merged.subarray(-MAX_BACKLOG_MS * BYTES_PER_MS);
  }

  /** The whole backlog, once it fills a segment or `isInputEnded`. Otherwise null. */
  takeSegment(isInputEnded: boolean): null | Uint8Array {
    const minByteCount = isInputEnded ? 1 : SEGMENT_DURATION_MS * BYTES_PER_MS;
    if (this.backlog.length < minByteCount) {
      return null;
    }
    const segment = this.backlog;
    this.backlog = new Uint8Array();
    return segment;
  }
}
