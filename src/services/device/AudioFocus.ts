const PRIORITIES = { alarm: 3, playback: 1, recording: 2, talk: 1 } as const;

type AudioUse = keyof typeof PRIORITIES;

/** The phone has one audio session. This decides who holds it; the SOS alarm always wins. */
export class AudioFocus {
  private holder: null | { onLost: () => void; use: AudioUse } = null;

  /**
   * Stops a holder of the same or a lower priority through its `onLost`, and returns the function
   * that releases the session. Returns null while a higher priority holds it.
   */
  acquireFocus(use: AudioUse, onLost: () => void): (() => void) | null {
    const previousHolder = this.holder;
    if (previousHolder && PRIORITIES[previousHolder.use] > PRIORITIES[use]) {
      return null;
    }
    const holder = { onLost, use };
    this.holder = holder;
    previousHolder?.onLost();
    return () => {
      if (this.holder === holder) {
        this.holder = null;
      }
    };
  }
}
