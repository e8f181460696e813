import type { AccountCore, AccountService } from './AccountCore';

import { AppState } from 'react-native';
import { v4 as generateUuid } from 'uuid';

import { setSessionExpired } from '@/store/session';
import { setOnline } from '@/store/sync';

import { persistQueries, restoreQueries } from './queryCache';

const PUSH_TOKEN_KEY = 'pushToken';

/** Keeps the cache, the queues and the push connection current as connectivity comes and goes. */
export class ConnectionService implements AccountService {
  private isPushTokenRegistered = false;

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
        void this.registerPushToken();
      }),
      push.onMessage(({ topic }) => void queryClient.invalidateQueries({ queryKey: [topic] })),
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

  private async registerPushToken(): Promise<void> {
    if (this.isPushTokenRegistered) {
      return;
    }
    const { push, storage } = this.core;
    const token = (await storage.readValue<string>(PUSH_TOKEN_KEY)) ?? generateUuid();
    await storage.writeValue(PUSH_TOKEN_KEY, token);
    this.isPushTokenRegistered = await push.register(token).then(
      () => true,
      () => false,
    );
  }
}
