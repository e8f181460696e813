import type { SyncQueue } from '@/services/sync/SyncQueue';
import type { QueueItem, QueueItemType } from '@/services/sync/types';

import { formatCount } from '@/utils/textFormats';

/** One row of the list: an item, or all the pings that are in the same state. */
export interface UnsentEntry {
  /** The label of the failed item that holds this one back. */
  blockerLabel?: string;
  createdAt: string;
  /** How many other items are discarded with it. */
  dependentCount: number;
  failureCode?: string;
  ids: string[];
  key: string;
  label: string;
  queue: SyncQueue;
  type: QueueItemType;
}

export function buildEntries(queue: SyncQueue, items: QueueItem[]): UnsentEntry[] {
  const entries = new Map<string, UnsentEntry>();
  for (const { createdAt, dependsOn, failureCode, id, label, type } of items) {
    const parent = entries.get(dependsOn ?? '');
    const blockerLabel = parent?.failureCode ? parent.label : undefined;
    const key = type === 'ping' ? [type, failureCode, blockerLabel].join('/') : id;
    const group = entries.get(key);
    if (group) {
      group.ids.push(id);
      group.label = formatCount(group.ids.length, label.toLowerCase());
    } else {
      const state = { blockerLabel, dependentCount: 0, failureCode };
      entries.set(key, { ...state, createdAt, ids: [id], key, label, queue, type });
    }
    if (parent) {
      parent.dependentCount += 1;
    }
  }
  return [...entries.values()];
}
