import type { SocketFrame } from '@/adapters/transport';
import type { Schemas } from '@/data/types';
import type { AccountCore } from '@/services/account/AccountCore';
import type { Transmission, TransmissionFailure } from '@/store/talk';

import { updateTalkState } from '@/store/talk';

/** The server acknowledges audio each second, and reports a silent microphone after 4 s. */
const ACKNOWLEDGEMENT_TIMEOUT_MS = 6000;
const FAILURE_DISPLAY_MS = 4000;

interface Handlers {
  /** Nobody may be hearing the user, although the socket has not closed. */
  onAcknowledgementTimeout: () => void;
  onChunk: (pcm: Uint8Array) => void;
  sendFrame: (frame: SocketFrame) => void;
}

/** The user's own transmission, from the press to the release. */
export class Transmitter {
  /** Null while the microphone is off. */
  private capture: null | { releaseFocus: () => void; stopCapture: () => void } = null;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly core: AccountCore,
    private readonly handlers: Handlers,
  ) {}

  get isCapturing(): boolean {
    return this.capture !== null;
  }

  /** Captures without waiting for the server's answer, so that the first word is not cut. */
  startTransmission(): void {
    const { adapters, audioFocus, store } = this.core;
    if (this.capture) {
      return;
    }
    if (store.getState().talk.speaker) {
      this.reportFailure('busy');
      return;
    }
    const releaseFocus = audioFocus.acquireFocus('talk', () =>
      this.abortTransmission('audio_focus_denied'),
    );
    if (!releaseFocus) {
      this.reportFailure('audio_focus_denied');
      return;
    }
    this.sendCommand({ type: 'start_transmission' });
    const stopCapture = adapters.talkAudio.startCapture((pcm) => {
      // `pcm` may be a view of a larger buffer.
      this.handlers.sendFrame(new Uint8Array(pcm).buffer);
      this.handlers.onChunk(pcm);
    });
    this.capture = { releaseFocus, stopCapture };
    this.setTransmission({ status: 'requesting' });
    this.startTimer(this.handlers.onAcknowledgementTimeout, ACKNOWLEDGEMENT_TIMEOUT_MS);
  }

  stopTransmission(): void {
    if (this.capture) {
      this.capture.stopCapture();
      this.capture.releaseFocus();
      this.capture = null;
      this.sendCommand({ type: 'stop_transmission' });
      this.clearStatus();
    }
  }

  abortTransmission(failure: TransmissionFailure): void {
    if (this.capture) {
      this.stopTransmission();
      this.reportFailure(failure);
    }
  }

  clearStatus(): void {
    clearTimeout(this.timer);
    this.setTransmission({ status: 'idle' });
  }

  handleStatus(status: Schemas['TransmissionStatus']): void {
    const { adapters, clock, store } = this.core;
    if (status !== 'active') {
      this.abortTransmission(status);
    } else if (this.capture) {
      this.startTimer(this.handlers.onAcknowledgementTimeout, ACKNOWLEDGEMENT_TIMEOUT_MS);
      if (store.getState().talk.transmission.status === 'requesting') {
        adapters.device.vibrate('impact');
        this.setTransmission({ startedAt: clock.getTime(), status: 'live' });
      }
    }
  }

  private reportFailure(failure: TransmissionFailure): void {
    this.core.adapters.device.vibrate('error');
    this.setTransmission({ failure, status: 'failed' });
    this.startTimer(() => this.clearStatus(), FAILURE_DISPLAY_MS);
  }

  private sendCommand(command: Schemas['TalkCommand']): void {
    this.handlers.sendFrame(JSON.stringify(command));
  }

  private setTransmission(transmission: Transmission): void {
    this.core.store.dispatch(updateTalkState({ transmission }));
  }

  private startTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
