/** Talk audio is mono, 16-bit little-endian PCM at this rate. */
export const SAMPLE_RATE_HZ = 16_000;
export const BYTES_PER_SAMPLE = 2;
export const BYTES_PER_MS = (SAMPLE_RATE_HZ * BYTES_PER_SAMPLE) / 1000;
export const CHUNK_DURATION_MS = 100;

export interface LoadedSegment {
  /** Resolves at the end. It may never resolve after `release` or a system interruption. */
  play(): Promise<void>;
  /** Stops the segment and deletes it. */
  release(): void;
}

export interface TalkAudioAdapter {
  /** Prepares a WAV file, so that `play` starts without delay. */
  loadSegment(wav: Uint8Array): Promise<LoadedSegment>;
  /** Needs the microphone permission. Returns the function that stops the capture. */
  startCapture(onChunk: (pcm: Uint8Array) => void): () => void;
}
