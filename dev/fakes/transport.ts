import type { TransportAdapter } from '@/adapters/transport';
import type { FakeDevice } from './device';

export const ABNORMAL_CLOSE_CODE = 1006;

/** Fails requests and drops sockets while `device` is offline. */
export function gateTransport(transport: TransportAdapter, device: FakeDevice): TransportAdapter {
  return {
    apiUrl: transport.apiUrl,
    openSocket(path, handlers) {
      if (!device.isOnline) {
        const timer = setTimeout(() => handlers.onClose(ABNORMAL_CLOSE_CODE), 0);
        return { close: () => clearTimeout(timer), send: () => undefined };
      }
      const connection = transport.openSocket(path, handlers);
      const unsubscribe = device.networkChanges.subscribe((isOnline) => {
        if (!isOnline) {
          handlers.onClose(ABNORMAL_CLOSE_CODE);
        }
      });
      return {
        close() {
          unsubscribe();
          connection.close();
        },
        send: (frame) => connection.send(frame),
      };
    },
    async sendRequest(config) {
      if (!device.isOnline) {
        throw new Error('Network Error');
      }
      return transport.sendRequest(config);
    },
  };
}
