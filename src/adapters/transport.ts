import type { AxiosAdapter } from 'axios';

export type SocketFrame = ArrayBuffer | string;

export interface SocketHandlers {
  onClose(code: number): void;
  onFrame(frame: SocketFrame): void;
  onOpen(): void;
}

export interface SocketConnection {
  /** No handler is called afterwards. */
  close(): void;
  send(frame: SocketFrame): void;
}

/** How bytes reach the server. */
export interface TransportAdapter {
  /** Absolute, with no trailing slash. */
  apiUrl: string;
  openSocket(path: string, handlers: SocketHandlers): SocketConnection;
  sendRequest: AxiosAdapter;
}
