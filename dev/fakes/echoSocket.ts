import type { SocketFrame, SocketHandlers, TransportAdapter } from '@/adapters/transport';
import type { Schemas } from '@/data/types';

import { ABNORMAL_CLOSE_CODE } from './transport';

type ServerFrame =
  Schemas['TalkPresenceFrame' | 'TalkSpeakerFrame' | 'TalkTransmissionFrame'] | { type: 'ready' };

/**
 * Stands in for `/talk/{siteId}`. It grants every transmission, and when one stops it sends the
 * audio back as the speech of `echoSpeaker`.
 */
export class EchoSocket {
  readonly echoSpeaker = { id: 'secretary-2', name: 'Mei Chen' };
  /** While false, nothing is answered, as on a half-open connection. */
  isResponding = true;
  members: Schemas['TalkMember'][] = [{ ...this.echoSpeaker, isOnline: true, role: 'secretary' }];
  /** Null while no socket is open. */
  openPath: null | string = null;
  readonly receivedChunks: Uint8Array[] = [];
  readonly receivedCommands: string[] = [];
  private handlers: null | SocketHandlers = null;
  private transmittedFrames: ArrayBuffer[] = [];

  readonly openSocket: TransportAdapter['openSocket'] = (path, handlers) => {
    this.handlers = handlers;
    this.openPath = path;
    const runLater = (callback: () => void): void =>
      void setTimeout(() => this.isResponding && this.handlers === handlers && callback(), 0);
    runLater(() => handlers.onOpen());
    return {
      close: () => {
        this.handlers = null;
        this.openPath = null;
      },
      send: (frame) => runLater(() => this.handleFrame(frame)),
    };
  };

  dropConnection(): void {
    this.handlers?.onClose(ABNORMAL_CLOSE_CODE);
  }

  sendAudio(pcm: Uint8Array): void {
    this.handlers?.onFrame(new Uint8Array(pcm).buffer);
  }

  sendControlFrame(frame: ServerFrame): void {
    this.handlers?.onFrame(JSON.stringify(frame));
  }

  setSpeaker(speaker: null | Schemas['TalkSpeaker']): void {
    this.sendControlFrame({ speaker, type: 'speaker' });
  }

  private echoTransmission(): void {
    const frames = this.transmittedFrames.splice(0);
    if (frames.length > 0) {
      this.setSpeaker(this.echoSpeaker);
      frames.forEach((frame) => this.handlers?.onFrame(frame));
      this.setSpeaker(null);
    }
  }

  private handleFrame(frame: SocketFrame): void {
    if (typeof frame !== 'string') {
      this.receivedChunks.push(new Uint8Array(frame));
      this.transmittedFrames.push(frame);
      this.sendControlFrame({ status: 'active', type: 'transmission' });
      return;
    }
    const { type } = JSON.parse(frame);
    if (type === 'authenticate') {
      this.transmittedFrames = [];
      this.sendControlFrame({ type: 'ready' });
      this.sendControlFrame({ members: this.members, type: 'presence' });
      return;
    }
    this.receivedCommands.push(type);
    if (type === 'start_transmission') {
      this.sendControlFrame({ status: 'active', type: 'transmission' });
    } else {
      this.echoTransmission();
    }
  }
}
