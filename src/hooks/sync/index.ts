import type { SyncQueue } from '@/services/sync/SyncQueue';

import { useSyncExternalStore } from 'react';

/** Renders again only when the selected value changes, so select a primitive or a queue's own object. */
export function useQueueValue<Value>(
  queue: SyncQueue,
  selectValue: (queue: SyncQueue) => Value,
): Value {
  return useSyncExternalStore(queue.changes.subscribe, () => selectValue(queue));
}
