/** `npm run generate:siren`: writes the SOS alarm's sound file. */
import { writeFileSync } from 'node:fs';

const OUTPUT_URL = new URL('../src/assets/sounds/sos_alarm.wav', import.meta.url);
const SAMPLE_RATE = 22_050;
const DURATION_SECONDS = 2;
const SWEEPS_PER_SECOND = 2;
// A phone's speaker is loudest, and the ear most sensitive, from 1 to 4 kHz. Both rates complete
// whole cycles in DURATION_SECONDS, so the loop has no click.
const CENTER_HZ = 1500;
const DEVIATION_HZ = 600;
const PEAK_AMPLITUDE = 32_000;
/** Saturation adds odd harmonics, and raises the loudness at the same peak. */
const SATURATION = 2;

function computeSample(index) {
  const seconds = index / SAMPLE_RATE;
  const sweep = Math.sin(2 * Math.PI * SWEEPS_PER_SECOND * seconds);
  const phase = 2 * Math.PI * CENTER_HZ * seconds - (DEVIATION_HZ / SWEEPS_PER_SECOND) * sweep;
  return (PEAK_AMPLITUDE * Math.tanh(SATURATION * Math.sin(phase))) / Math.tanh(SATURATION);
}

/** The RIFF header of mono 16-bit PCM. */
function buildWavHeader(dataByteCount) {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + dataByteCount, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(1, 20);
  header.writeUInt16LE(1, 22);
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * 2, 28);
  header.writeUInt16LE(2, 32);
  header.writeUInt16LE(16, 34);
  header.write('data', 36);
  header.writeUInt32LE(dataByteCount, 40);
  return header;
}

const samples = Int16Array.from({ length: SAMPLE_RATE * DURATION_SECONDS }, (_, index) =>
  computeSample(index),
);
writeFileSync(
  OUTPUT_URL,
  Buffer.concat([buildWavHeader(samples.byteLength), Buffer.from(samples.buffer)]),
);
