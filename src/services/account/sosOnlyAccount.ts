import type { Adapters } from '@/adapters';
import type { KeyValueStorage } from '@/adapters/storage';
import type { Account } from './Account';
import type { AccountCore, AccountService } from './AccountCore';
import type { Session } from './Session';

import { awaitWithTimeout } from '@/utils/timeouts';

import { buildAccount, createFeatures } from './Account';
import { createAccountCore } from './AccountCore';
import { ConnectionService } from './ConnectionService';
import { restoreQueries } from './queryCache';

const READ_TIMEOUT_MS = 1000;
const RETRY_INTERVAL_MS = 2000;

function createReadOnlyStorage(storage: KeyValueStorage): KeyValueStorage {
  const rejectWrite = (): Promise<void> => Promise.reject(new Error('The storage is read-only'));
  return {
    getAllKeys: () => storage.getAllKeys(),
    getItem: (key) => storage.getItem(key),
    getMany: (keys) => storage.getMany(keys),
    removeMany: rejectWrite,
    setItem: rejectWrite,
  };
}

function createRetryService({ queues }: AccountCore, retryOpening: () => void): AccountService {
  return {
    start() {
      const timer = setInterval(() => {
        if (queues.sos.itemCount > 0) {
          retryOpening();
        }
      }, RETRY_INTERVAL_MS);
      return [() => clearInterval(timer)];
    },
  };
}

/**
 * Replaces an account that could not be loaded. It runs only the SOS, from memory, and changes
 * nothing that is stored. It calls `retryOpening` while an SOS is unsent. Never rejects.
 */
export async function loadSosOnlyAccount(
  adapters: Adapters,
  session: Session,
  retryOpening: () => void,
): Promise<Account> {
  const storage = createReadOnlyStorage(adapters.storage);
  const core = createAccountCore({ ...adapters, storage }, session);
  const features = createFeatures(core);

  // What is still readable gives the SOS its time, position and site, and the admins' numbers.
  const reads = Promise.allSettled([
    core.clock.restore(),
    core.location.restore(),
    features.shifts.restore(),
    restoreQueries(core.queryClient, core.storage),
  ]);
  await awaitWithTimeout(reads, READ_TIMEOUT_MS);
  return buildAccount(core, features, new ConnectionService(core), [
    features.sos,
    createRetryService(core, retryOpening),
  ]);
}
