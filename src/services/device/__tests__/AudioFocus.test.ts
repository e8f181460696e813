import { AudioFocus } from '../AudioFocus';

describe('AudioFocus', () => {
  it.each(['playback', 'recording', 'talk'])('stops %s for the alarm', (use) => {
    const focus = new AudioFocus();
    const onLost = jest.fn();
    focus.acquireFocus(use, onLost);

    focus.acquireFocus('alarm', jest.fn());

    expect(onLost).toHaveBeenCalledTimes(1);
  });

  it.each(['playback', 'recording', 'talk'])('refuses %s during the alarm', (use) => {
    const focus = new AudioFocus();
    focus.acquireFocus('alarm', jest.fn());

    expect(focus.acquireFocus(use, jest.fn())).toBeNull();
  });

  it('refuses talk during a recording', () => {
    const focus = new AudioFocus();
    focus.acquireFocus('recording', jest.fn());

    expect(focus.acquireFocus('talk', jest.fn())).toBeNull();
  });

  it('gives the focus to the newer of two equal priorities', () => {
    const focus = new AudioFocus();
    const onLost = jest.fn();
    focus.acquireFocus('playback', onLost);

    focus.acquireFocus('talk', jest.fn());

    expect(onLost).toHaveBeenCalledTimes(1);
  });

  it('is free again after a release', () => {
    const focus = new AudioFocus();
    const releaseFocus = focus.acquireFocus('alarm', jest.fn());

    releaseFocus();

    expect(focus.acquireFocus('talk', jest.fn())).not.toBeNull();
  });

  it('ignores a release by a holder that has lost the session', () => {
    const focus = new AudioFocus();
    const releaseTalkFocus = focus.acquireFocus('talk', jest.fn());
    focus.acquireFocus('alarm', jest.fn());

    releaseTalkFocus();

    expect(focus.acquireFocus('talk', jest.fn())).toBeNull();
  });
});
