import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import type { AccountStorage } from './AccountStorage';

import { QueryClient } from '@tanstack/react-query';

import { isRefusal } from '@/data/ApiError';
import { MAX_STORED_PAGE_COUNT, PERSISTED } from '@/data/queries';

export const QUERY_KEY_PREFIX = 'queries/';

interface StoredQuery {
  data: unknown;
  queryKey: QueryKey;
  updatedAt: number;
}

export function createQueryClient(): QueryClient {
  // networkMode 'always' attempts a request even when the phone believes that it is offline.
  return new QueryClient({
    defaultOptions: {
      mutations: { gcTime: 0, networkMode: 'always' },
      queries: {
        networkMode: 'always',
        retry: (failureCount, error) => failureCount < 1 && !isRefusal(error),
        staleTime: 10_000,
      },
    },
  });
}

export async function restoreQueries(
  queryClient: QueryClient,
  storage: AccountStorage,
): Promise<void> {
  for (const { data, queryKey, updatedAt } of await storage.readValues<StoredQuery>(
    QUERY_KEY_PREFIX,
  )) {
    queryClient
      .getQueryCache()
      .build(queryClient, { ...PERSISTED, queryKey })
      .setData(data, { manual: true, updatedAt });
  }
  await queryClient.invalidateQueries();
}

function limitPages({ pageParams, pages }: InfiniteData<unknown>): InfiniteData<unknown> {
  return {
    pageParams: pageParams.slice(0, MAX_STORED_PAGE_COUNT),
    pages: pages.slice(0, MAX_STORED_PAGE_COUNT),
  };
}

/** Stores each PERSISTED query under its own key, which keeps every value under the 2 MB limit. */
export function persistQueries(queryClient: QueryClient, storage: AccountStorage): () => void {
  return queryClient.getQueryCache().subscribe((event) => {
    const { meta, queryHash, queryKey, state } = event.query;
    if (meta?.isPersisted && event.type === 'updated' && event.action.type === 'success') {
      const storedQuery: StoredQuery = {
        data: meta.isPaged ? limitPages(state.data) : state.data,
        queryKey,
        updatedAt: state.dataUpdatedAt,
      };
      void storage.writeValue(QUERY_KEY_PREFIX + queryHash, storedQuery);
    }
  });
}
