import type { SocketConnection, SocketFrame, TransportAdapter } from '@/adapters/transport';
import type { TokenSource } from '@/data/apiClient';

import { computeBackoffMs } from '@/utils/backoff';
import { Emitter } from '@/utils/Emitter';

const UNAUTHENTICATED_CLOSE_CODE = 4401;
const HANDSHAKE_TIMEOUT_MS = 15_000;
/** The server sends a heartbeat every 25 s. Android's socket has no read timeout. */
const SILENCE_TIMEOUT_MS = 35_000;
const MAX_RECONNECT_DELAY_MS = 10_000;

export interface ControlFrame {
  type: string;
}

/** An authenticated WebSocket that reconnects until `disconnect` is called. */
export class ReconnectingSocket {
  readonly binaryFrames = new Emitter<[ArrayBuffer]>();
  readonly controlFrames = new Emitter<[ControlFrame]>();
  /** True once the server has accepted the token; false when the connection is lost. */
  readonly readyChanges = new Emitter<[boolean]>();

  private connection: null | SocketConnection = null;
  private failureCount = 0;
  private isEnabled = false;
  private isReady = false;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly path: string,
    private readonly transport: TransportAdapter,
    private readonly tokens: TokenSource,
  ) {}

  /** Connects now, skipping any backoff. Does nothing while a connection exists. */
  connect(): void {
    this.isEnabled = true;
    if (this.connection) {
      return;
    }
    const accessToken = this.tokens.getAccessToken();
    if (!accessToken) {
      this.scheduleReconnect();
      return;
    }
    this.startTimer(() => this.scheduleReconnect(), HANDSHAKE_TIMEOUT_MS);
    this.connection = this.transport.openSocket(this.path, {
      onClose: (code) => this.handleClose(code, accessToken),
      onFrame: (frame) => this.handleFrame(frame),
      onOpen: () => this.connection?.send(JSON.stringify({ accessToken, type: 'authenticate' })),
    });
  }

  disconnect(): void {
    this.isEnabled = false;
    this.closeConnection();
  }

  /** A frame sent while the socket is not ready is dropped. */
  sendFrame(frame: SocketFrame): void {
    if (this.isReady) {
      this.connection?.send(frame);
    }
  }

  private closeConnection(): void {
    clearTimeout(this.timer);
    this.connection?.close();
    this.connection = null;
    if (this.isReady) {
      this.isReady = false;
      this.readyChanges.emit(false);
    }
  }

  private handleClose(code: number, accessToken: string): void {
    this.scheduleReconnect();
    if (code === UNAUTHENTICATED_CLOSE_CODE) {
      // The scheduled attempt uses the new token, or is refused and refreshes again.
      this.tokens.refreshAccessToken(accessToken).catch(() => undefined);
    }
  }

  private handleFrame(frame: SocketFrame): void {
    this.startTimer(() => this.scheduleReconnect(), SILENCE_TIMEOUT_MS);
    if (typeof frame !== 'string') {
      this.binaryFrames.emit(frame);
      return;
    }
    const controlFrame: ControlFrame = JSON.parse(frame);
    if (controlFrame.type === 'ready') {
      this.failureCount = 0;
      this.isReady = true;
      this.readyChanges.emit(true);
    } else {
      this.controlFrames.emit(controlFrame);
    }
  }

  private scheduleReconnect(): void {
    this.closeConnection();
    if (this.isEnabled) {
      this.failureCount += 1;
      const delayMs = computeBackoffMs(this.failureCount, MAX_RECONNECT_DELAY_MS);
      this.startTimer(() => this.connect(), delayMs);
    }
  }

  private startTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
