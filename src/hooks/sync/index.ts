import type { SyncQueue } from '@/services/sync/SyncQueue';

import { useSyncExternalStore } from 'react';

import { useAccount } from '@/hooks/account/contexts';

/** Renders again only when the selected value changes, so select a primitive or a queue's own object. */
export function useQueueValue<Value>(
  queue: SyncQueue,
  selectValue: (queue: SyncQueue) => Value,
): Value {
  return useSyncExternalStore(queue.changes.subscribe, () => selectValue(queue));
}

/** The sum of `selectCount` over the account's queues. */
export function useQueueTotal(selectCount: (queue: SyncQueue) => number): number {
  const { records, sos, uploads } = useAccount().queues;
  return (
    useQueueValue(records, selectCount) +
    useQueueValue(sos, selectCount) +
    useQueueValue(uploads, selectCount)
  );
}
