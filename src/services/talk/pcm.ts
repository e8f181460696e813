import { BYTES_PER_SAMPLE, SAMPLE_RATE_HZ } from '@/adapters/talkAudio';

export const WAV_HEADER_BYTES = 44;
const FULL_SCALE = 32_768;
const METER_RANGE_DB = 50;

/** The loudness from 0 (-50 dBFS or less) to 1 (full scale). */
export function computeLevel(pcm: Uint8Array): number {
  const view = new DataView(pcm.buffer, pcm.byteOffset, pcm.byteLength);
  const sampleCount = Math.floor(pcm.length / BYTES_PER_SAMPLE);
  let sumOfSquares = 0;
  for (let index = 0; index < sampleCount; index++) {
    sumOfSquares += (view.getInt16(index * BYTES_PER_SAMPLE, true) / FULL_SCALE) ** 2;
  }
  const decibels = 10 * Math.log10(sumOfSquares / Math.max(1, sampleCount));
  return Math.max(0, 1 + decibels / METER_RANGE_DB);
}

export function encodeWav(pcm: Uint8Array): Uint8Array {
  const wav = new Uint8Array(WAV_HEADER_BYTES + pcm.length);
  const view = new DataView(wav.buffer);
  const writeText = (offset: number, text: string): void =>
    wav.set(
      [...text].map((character) => character.codePointAt(0) ?? 0),
      offset,
    );
  writeText(0, 'RIFF');
  view.setUint32(4, wav.length - 8, true);
  writeText(8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // The length of the format chunk
  view.setUint16(20, 1, true); // Linear PCM
  view.setUint16(22, 1, true); // One channel
  view.setUint32(24, SAMPLE_RATE_HZ, true);
  view.setUint32(28, SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  writeText(36, 'data');
  view.setUint32(40, pcm.length, true);
  wav.set(pcm, WAV_HEADER_BYTES);
  return wav;
}
