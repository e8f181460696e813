import type { SocketFrame, SocketHandlers, TransportAdapter } from '@/adapters/transport';

/** The server's end of one socket, driven by a test. */
class ScriptedSocket {
  isClosed = false;
  readonly receivedFrames: SocketFrame[] = [];

  constructor(
    readonly path: string,
    readonly handlers: SocketHandlers,
  ) {}

  acceptConnection(): void {
    this.handlers.onOpen();
    this.sendJson({ type: 'ready' });
  }

  sendJson(frame: object): void {
    this.handlers.onFrame(JSON.stringify(frame));
  }
}

/** Records each socket that the app opens, and does nothing until the test does. */
export class ScriptedSocketServer {
  readonly sockets: ScriptedSocket[] = [];

  readonly openSocket: TransportAdapter['openSocket'] = (path, handlers) => {
    const socket = new ScriptedSocket(path, handlers);
    this.sockets.push(socket);
    return {
      close() {
        socket.isClosed = true;
      },
      send: (frame) => socket.receivedFrames.push(frame),
    };
  };
}
