import type { SyncQueue } from '@/services/sync/SyncQueue';
import type { QueueItem } from '@/services/sync/types';

import { useRef, useSyncExternalStore } from 'react';
import { shallowEqual } from 'react-redux';

import { useAccount } from '@/hooks/account/contexts';

/** Renders again only when the selected value changes, so select a primitive or a queue's own object. */
export function useQueueValue<Value>(
  queue: SyncQueue,
  selectValue: (queue: SyncQueue) => Value,
): Value {
  return useSyncExternalStore(queue.changes.subscribe, () => selectValue(queue));
}

/** The items that pass `isIncluded`. A change to any other item, such as a ping, renders nothing. */
export function useQueueItems(
  queue: SyncQueue,
  isIncluded: (item: QueueItem) => boolean,
): QueueItem[] {
  const lastItems = useRef<QueueItem[]>([]);
  return useQueueValue(queue, () => {
    const items = queue.getItems().filter(isIncluded);
    if (!shallowEqual(items, lastItems.current)) {
      lastItems.current = items;
    }
    return lastItems.current;
  });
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
