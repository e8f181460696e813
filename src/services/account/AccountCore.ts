import type { QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import type { Adapters } from '@/adapters';
import type { Role } from '@/data/types';
import type { PushGateway } from '@/sockets/pushGateway';
import type { AccountStore } from '@/store';
import type { Session } from './Session';

import { createApiClient } from '@/data/apiClient';
import { AudioFocus } from '@/services/device/AudioFocus';
import { ForegroundService } from '@/services/device/ForegroundService';
import { SyncQueue } from '@/services/sync/SyncQueue';
import { LocationWatcher } from '@/services/tracking/LocationWatcher';
import { createAccountStore } from '@/store';
import { setStorageError } from '@/store/sync';
import { Emitter } from '@/utils/Emitter';

import { AccountStorage } from './AccountStorage';
import { createQueryClient } from './queryCache';
import { ServerClock } from './ServerClock';

/** A feature's long-running logic. It works with no component mounted. */
export interface AccountService {
  /** Loads what the service stored. Runs once, before any service starts. */
  restore?(): Promise<void>;
  /** Starts subscriptions and timers, and returns the functions that stop them. */
  start(): (() => void)[];
}

/** What every feature service of one account builds on. */
export interface AccountCore {
  adapters: Adapters;
  apiClient: AxiosInstance;
  audioFocus: AudioFocus;
  clock: ServerClock;
  foregroundService: ForegroundService;
  location: LocationWatcher;
  push: PushGateway;
  queryClient: QueryClient;
  /** Three instances, so that an SOS waits for neither the backlog nor an upload. */
  queues: Record<'records' | 'sos' | 'uploads', SyncQueue>;
  /** Emits whenever the phone may have missed something: at launch, on reconnect, on foreground. */
  refreshRequests: Emitter;
  role: Role;
  session: Session;
  storage: AccountStorage;
  store: AccountStore;
  userId: string;
}

export function createAccountCore(adapters: Adapters, session: Session): AccountCore {
  const { role, userId } = session.credentials;
  const { crashReports, transport } = adapters;
  const store = createAccountStore();
  const storage = new AccountStorage(adapters.storage, userId, (error) => {
    if (Boolean(error) !== store.getState().sync.hasStorageError) {
      store.dispatch(setStorageError(Boolean(error)));
    }
  });
  const clock = new ServerClock(storage);
  const apiClient = createApiClient(transport, {
    onServerTime: (serverTime, durationMs) => clock.synchronize(serverTime, durationMs),
    tokens: session,
  });
  const queueDependencies = {
    clock,
    crashReports,
    isOnline: () => store.getState().sync.isOnline,
    storage,
  };
  return {
    adapters,
    apiClient,
    audioFocus: new AudioFocus(),
    clock,
    foregroundService: new ForegroundService(adapters.notifications),
    location: new LocationWatcher(adapters.location, storage, clock),
    push: adapters.createPushGateway({ apiClient, tokens: session, transport }),
    queryClient: createQueryClient(),
    queues: {
      records: new SyncQueue({ name: 'records' }, queueDependencies),
      sos: new SyncQueue({ isUrgent: true, maxRetryDelayMs: 5000, name: 'sos' }, queueDependencies),
      uploads: new SyncQueue({ name: 'uploads' }, queueDependencies),
    },
    refreshRequests: new Emitter(),
    role,
    session,
    storage,
    store,
    userId,
  };
}
