import type { AxiosInstance } from 'axios';
import type { TransportAdapter } from '@/adapters/transport';
import type { TokenSource } from '@/data/apiClient';
import type { Schemas } from '@/data/types';

import { updateProfile } from '@/data/profile';

import { ReconnectingSocket } from './ReconnectingSocket';

export type PushMessage = Schemas['PushMessage'];

/** A push is only a trigger. One sent while disconnected is lost, so refetch in `onConnect`. */
export interface PushGateway {
  connect(): void;
  disconnect(): void;
  onConnect(handler: () => void): () => void;
  onMessage(handler: (message: PushMessage) => void): () => void;
  /** Stores this installation's push token with the account. */
  register(token: string): Promise<void>;
}

export type PushGatewayFactory = (dependencies: {
  apiClient: AxiosInstance;
  tokens: TokenSource;
  transport: TransportAdapter;
}) => PushGateway;

export const createEventSocketPushGateway: PushGatewayFactory = ({
  apiClient,
  tokens,
  transport,
}) => {
  const socket = new ReconnectingSocket('/events', transport, tokens);
  return {
    connect: () => socket.connect(),
    disconnect: () => socket.disconnect(),
    onConnect: (handler) =>
      socket.readyChanges.subscribe((isReady) => {
        if (isReady) {
          handler();
        }
      }),
    onMessage: (handler) =>
      socket.controlFrames.subscribe((frame) => {
        if (frame.type === 'push') {
          handler(frame as PushMessage);
        }
      }),
    async register(token) {
      await updateProfile(apiClient, { pushToken: token });
    },
  };
};
