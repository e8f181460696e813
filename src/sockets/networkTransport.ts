import type { SocketConnection, SocketHandlers, TransportAdapter } from '@/adapters/transport';

import { getAdapter } from 'axios';

function openWebSocket(url: string, handlers: SocketHandlers): SocketConnection {
  const socket = Object.assign(new WebSocket(url), { binaryType: 'arraybuffer' as const });
  socket.onopen = () => handlers.onOpen();
  socket.onmessage = (event) => handlers.onFrame(event.data);
  socket.onclose = (event) => handlers.onClose(event.code ?? 0);
  return {
    close() {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
    },
    send: (frame) => socket.send(frame),
  };
}

export function createNetworkTransport(apiUrl: string): TransportAdapter {
  return {
    apiUrl,
    openSocket: (path, handlers) => openWebSocket(apiUrl.replace(/^http/, 'ws') + path, handlers),
    sendRequest: getAdapter('xhr'),
  };
}
