import { computeLevel, encodeWav } from '../pcm';

function encodeSamples(...samples) {
  return new Uint8Array(Int16Array.from(samples).buffer);
}

describe('computeLevel', () => {
  it.each([
    ['silence', [0, 0], 0],
    ['no samples', [], 0],
    ['-20 dBFS', [3277, -3277], 0.6],
    ['full scale', [32_767, -32_768], 1],
  ])('measures %s', (_name, samples, expectedLevel) => {
    expect(computeLevel(encodeSamples(...samples))).toBeCloseTo(expectedLevel);
  });
});

describe('encodeWav', () => {
  it("matches the file that Python's wave module writes", () => {
    const wav = encodeWav(encodeSamples(1, -2));

    expect(Buffer.from(wav).toString('base64')).toBe(
      'UklGRigAAABXQVZFZm10IBAAAAABAAEAgD4AAAB9AAACABAAZGF0YQQAAAABAP7/',
    );
  });
});
