import type { PushMessage } from '@/sockets/pushGateway';
import type { AccountCore, AccountService } from './AccountCore';

import { AppState } from 'react-native';

import { setSessionExpired } from '@/store/session';
import { setOnline } from '@/store/sync';

import { persistQueries, restoreQueries } from './queryCache';

/** Keeps the cache, the queues and the push connection current as connectivity comes and goes. */
export class ConnectionService implements AccountService {
  constructor(private readonly core: AccountCore) {}

  async restore(): Promise<void> {
    const { queryClient, session, storage, store } = this.core;
    store.dispatch(setSessionExpired(!session.credentials.tokens));
    await restoreQueries(queryClient, storage);
  }

  start(): (() => void)[] {
    const { adapters, push, queryClient, session, storage, store } = this.core;
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        this.resumeSync();
      }
    });
    return [
      persistQueries(queryClient, storage),
      adapters.device.subscribeToNetwork((isConnected) => this.handleNetwork(isConnected)),
      session.changes.subscribe(({ tokens }) => this.handleExpiry(!tokens)),
      push.onConnect(() => {
        store.dispatch(setOnline(true));
        this.resumeSync();
      }),
      push.onMessage((message) => void this.refetchTopic(message)),
      () => appStateSubscription.remove(),
      () => push.disconnect(),
      () => queryClient.clear(),
    ];
  }

  resumeSync(): void {
    const { push, queryClient, queues, refreshRequests } = this.core;
    push.connect();
    Object.values(queues).forEach((queue) => queue.flush());
    void queryClient.invalidateQueries();
    refreshRequests.emit();
  }

  private handleExpiry(isExpired: boolean): void {
    const { store } = this.core;
    const wasExpired = store.getState().session.isExpired;
    store.dispatch(setSessionExpired(isExpired));
    if (wasExpired && !isExpired) {
      this.resumeSync();
    }
  }

  private handleNetwork(isConnected: boolean): void {
    const { store } = this.core;
    const wasOnline = store.getState().sync.isOnline;
    store.dispatch(setOnline(isConnected));
    if (isConnected && !wasOnline) {
      this.resumeSync();
    }
  }

  /**
   * Only an alert restarts a running fetch. The positions of an SOS can be pushed faster than a slow
   * link replies, so any other push lets the fetch finish and then repeats it.
   */
  private async refetchTopic({ isAlert = false, topic }: PushMessage): Promise<void> {
    const { queryClient } = this.core;
    const filters = { queryKey: [topic] };
    const needsRepeat = !isAlert && queryClient.isFetching(filters) > 0;
    await queryClient.invalidateQueries(filters, { cancelRefetch: isAlert });
    if (needsRepeat) {
      await queryClient.invalidateQueries(filters, { cancelRefetch: false });
    }
  }
}
