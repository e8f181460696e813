import { FakeTalkAudio } from '../../../../dev/fakes/talkAudio';
import { buildPcm } from '../../../../dev/testing/talk';
import { advanceTime } from '../../../../dev/testing/TestRig';
import { SegmentPlayer } from '../SegmentPlayer';

function createPlayer() {
  const audio = new FakeTalkAudio();
  const handlers = { onError: jest.fn(), onFinished: jest.fn() };
  return { audio, handlers, player: new SegmentPlayer(audio, handlers) };
}

describe('SegmentPlayer', () => {
  it('loads the next segment while one plays', async () => {
    const { audio, player } = createPlayer();

    player.appendChunk(buildPcm(400));
    player.appendChunk(buildPcm(400));
    await advanceTime(100);

    expect(audio.playedSegments).toHaveLength(1);
    expect(audio.loadedSegmentCount).toBe(2);
  });

  it('plays a steady stream whole and in order', async () => {
    const { audio, player } = createPlayer();
    const chunks = Array.from({ length: 22 }, (_, index) => buildPcm(100, index));

    for (const chunk of chunks) {
      player.appendChunk(chunk);
      await advanceTime(100);
    }
    player.endInput();
    await advanceTime(1000);

    expect(Buffer.concat(audio.playedSegments).equals(Buffer.concat(chunks))).toBe(true);
  });

  it('finishes with every segment released', async () => {
    const { audio, handlers, player } = createPlayer();

    player.appendChunk(buildPcm(400));
    player.appendChunk(buildPcm(100));
    player.endInput();
    await advanceTime(600);

    expect(handlers.onFinished).toHaveBeenCalledTimes(1);
    expect(audio.loadedSegmentCount).toBe(0);
  });

  it('does not play a segment that finishes loading after the stop', async () => {
    const { audio, player } = createPlayer();

    player.appendChunk(buildPcm(400));
    player.stopPlayback();
    await advanceTime();

    expect(audio.playedSegments).toEqual([]);
    expect(audio.loadedSegmentCount).toBe(0);
  });

  it('continues after a segment fails to load', async () => {
    const { audio, player } = createPlayer();
    jest.spyOn(audio, 'loadSegment').mockRejectedValueOnce(new Error('The disk is full'));

    player.appendChunk(buildPcm(400, 1));
    player.appendChunk(buildPcm(400, 2));
    await advanceTime();

    expect(audio.playedSegments).toEqual([buildPcm(400, 2)]);
  });

  it('continues after a segment never reports its end', async () => {
    const { audio, player } = createPlayer();
    const interruptedSegment = { play: () => new Promise(jest.fn()), release: jest.fn() };
    jest.spyOn(audio, 'loadSegment').mockResolvedValueOnce(interruptedSegment);

    player.appendChunk(buildPcm(400, 1));
    player.appendChunk(buildPcm(400, 2));
    await advanceTime(1500);

    expect(audio.playedSegments).toEqual([buildPcm(400, 2)]);
  });
});
