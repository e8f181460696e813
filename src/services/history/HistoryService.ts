import type { AccountCore, AccountService } from '@/services/account/AccountCore';
import type { SyncQueue } from '@/services/sync/SyncQueue';
import type { QueueItemType } from '@/services/sync/types';

import { defineHistoryQuery } from '@/data/history';
import { MAX_STORED_PAGE_COUNT } from '@/data/queries';

const MAX_SAVED_AGE_MS = 60 * 60_000;
// A scan is not among these: the store holds the latest shift's scans until the next shift starts.
const REFRESH_ITEM_TYPES = new Set<QueueItemType>([
  'report',
  'shiftEnd',
  'shiftStart',
  'sos',
  'sosResolution',
]);

/** Keeps the saved history current, so that it reads offline even if its tab was never opened. */
export class HistoryService implements AccountService {
  constructor(private readonly core: AccountCore) {}

  start(): (() => void)[] {
    const { queues, refreshRequests, role } = this.core;
    if (role !== 'guard') {
      return [];
    }
    return [
      this.subscribeToDeliveries(queues.records),
      this.subscribeToDeliveries(queues.sos),
      refreshRequests.subscribe(() => void this.refreshIfOutdated()),
    ];
  }

  private subscribeToDeliveries(queue: SyncQueue): () => void {
    return queue.deliveries.subscribe((type) => {
      if (REFRESH_ITEM_TYPES.has(type)) {
        void this.refreshHistory();
      }
    });
  }

  /** A phone comes to the foreground many times a night, which must not download it each time. */
  private async refreshIfOutdated(): Promise<void> {
    const { apiClient, queryClient } = this.core;
    const state = queryClient.getQueryState(defineHistoryQuery(apiClient).queryKey);
    const isCurrent =
      state?.status === 'success' && Date.now() - state.dataUpdatedAt < MAX_SAVED_AGE_MS;
    if (!isCurrent && state?.fetchStatus !== 'fetching') {
      await this.refreshHistory();
    }
  }

  private async refreshHistory(): Promise<void> {
    const { apiClient, queryClient } = this.core;
    const query = defineHistoryQuery(apiClient);
    const filters = { queryKey: query.queryKey };
    // A fetch in flight may have been answered before the delivery.
    void queryClient.cancelQueries(filters);
    // The open tab keeps every page that it has loaded.
    await (queryClient.getQueryCache().find(filters)?.isActive()
      ? queryClient.refetchQueries(filters)
      : queryClient.prefetchInfiniteQuery({
          ...query,
          pages: MAX_STORED_PAGE_COUNT,
          retry: false,
          staleTime: 0,
        }));
  }
}
