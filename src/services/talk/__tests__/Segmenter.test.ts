import { buildPcm } from '../../../../dev/testing/talk';
import { Segmenter } from '../Segmenter';

function createSegmenter(...chunks) {
  const segmenter = new Segmenter();
  chunks.forEach((chunk) => segmenter.appendChunk(chunk));
  return segmenter;
}

describe('Segmenter', () => {
  it('returns no segment for less than 400 ms', () => {
    expect(createSegmenter(buildPcm(300)).takeSegment(false)).toBeNull();
  });

  it('merges the whole backlog in order', () => {
    const segment = createSegmenter(buildPcm(400, 1), buildPcm(500, 2)).takeSegment(false);

    expect(segment).toEqual(Uint8Array.from([...buildPcm(400, 1), ...buildPcm(500, 2)]));
  });

  it('returns each sample once', () => {
    const segmenter = createSegmenter(buildPcm(400));
    segmenter.takeSegment(false);

    expect(segmenter.takeSegment(true)).toBeNull();
  });

  it('returns a short remainder once the input has ended', () => {
    expect(createSegmenter(buildPcm(100)).takeSegment(true)).toEqual(buildPcm(100));
  });

  it('drops what is older than 3 s', () => {
    const segment = createSegmenter(buildPcm(500, 1), buildPcm(3000, 2)).takeSegment(false);

    expect(new Set(segment)).toEqual(new Set([2]));
  });
});
