import type { Schemas } from '@/data/types';
import type { AccountCore } from '@/services/account/AccountCore';
import type { TalkState } from '@/store/talk';
import type { Emitter } from '@/utils/Emitter';

import { ReconnectingSocket } from '@/sockets/ReconnectingSocket';
import { resetTalkState, updateTalkState } from '@/store/talk';

import { computeLevel } from './pcm';
import { Receiver } from './Receiver';
import { Transmitter } from './Transmitter';

const FIRST_CONNECTION_TIMEOUT_MS = 5000;

type ServerFrame = Schemas['TalkPresenceFrame' | 'TalkSpeakerFrame' | 'TalkTransmissionFrame'];

/** This phone's socket to one site's channel, with the audio in both directions. */
export class ChannelConnection {
  private firstConnectionTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly receiver: Receiver;
  private readonly socket: ReconnectingSocket;
  private readonly transmitter: Transmitter;

  constructor(
    private readonly core: AccountCore,
    readonly siteId: string,
    private readonly levels: Emitter<[number]>,
  ) {
    this.receiver = new Receiver(core);
    this.socket = new ReconnectingSocket(`/talk/${siteId}`, core.adapters.transport, core.session);
    this.transmitter = new Transmitter(core, {
      onAcknowledgementTimeout: () => this.replaceSocket(),
      onChunk: (pcm) => levels.emit(computeLevel(pcm)),
      sendFrame: (frame) => this.socket.sendFrame(frame),
    });
    this.socket.binaryFrames.subscribe((frame) => this.handleAudio(new Uint8Array(frame)));
    this.socket.controlFrames.subscribe((frame) => this.handleControlFrame(frame as ServerFrame));
    this.socket.readyChanges.subscribe((isReady) => this.handleReadyChange(isReady));
  }

  private get state(): TalkState {
    return this.core.store.getState().talk;
  }

  open(): void {
    const timeoutMs = this.core.store.getState().sync.isOnline ? FIRST_CONNECTION_TIMEOUT_MS : 0;
    this.firstConnectionTimer = setTimeout(() => this.handleReadyChange(false), timeoutMs);
    this.socket.connect();
  }

  close(): void {
    this.transmitter.stopTransmission();
    this.transmitter.clearStatus();
    this.socket.disconnect();
    clearTimeout(this.firstConnectionTimer);
    this.core.store.dispatch(resetTalkState());
  }

  /** For a connection that is probably dead although it has not closed. */
  replaceSocket(): void {
    this.socket.disconnect();
    this.socket.connect();
  }

  skipBackoff(): void {
    this.socket.connect();
  }

  startTransmission(): void {
    if (this.state.connection === 'connected') {
      this.transmitter.startTransmission();
    } else {
      this.core.adapters.device.vibrate('error');
    }
  }

  stopTransmission(): void {
    if (this.transmitter.isCapturing) {
      this.transmitter.stopTransmission();
      this.core.adapters.device.vibrate('impact');
    }
  }

  private handleAudio(pcm: Uint8Array): void {
    if (this.state.speaker) {
      this.receiver.playChunk(pcm);
      this.levels.emit(computeLevel(pcm));
    }
  }

  private handleControlFrame(frame: ServerFrame): void {
    switch (frame.type) {
      case 'presence': {
        this.updateState({ members: frame.members });
        break;
      }
      case 'speaker': {
        this.handleSpeaker(frame.speaker);
        break;
      }
      case 'transmission': {
        this.transmitter.handleStatus(frame.status);
        break;
      }
    }
  }

  private handleReadyChange(isReady: boolean): void {
    clearTimeout(this.firstConnectionTimer);
    if (this.transmitter.isCapturing) {
      // The speaker may not be looking at the screen.
      this.core.adapters.device.vibrate('error');
      this.transmitter.stopTransmission();
    }
    this.receiver.stopPlayback();
    this.updateState({ connection: isReady ? 'connected' : 'reconnecting', speaker: null });
  }

  private handleSpeaker(speaker: TalkState['speaker']): void {
    if (speaker?.id === this.state.speaker?.id) {
      return;
    }
    if (speaker) {
      this.transmitter.abortTransmission('busy');
      this.receiver.beginTransmission();
    } else {
      this.receiver.endTransmission();
    }
    this.updateState({ speaker });
  }

  private updateState(changes: Partial<TalkState>): void {
    this.core.store.dispatch(updateTalkState(changes));
  }
}
