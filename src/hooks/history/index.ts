import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { Checkpoint } from '@/data/checkpoints';
import type { HistoryEntry } from '@/data/history';
import type { HistoryGroup } from '@/utils/historyRecords';

import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQueries } from '@tanstack/react-query';
import { useMemo } from 'react';

import { defineCheckpointsQuery } from '@/data/checkpoints';
import { defineHistoryQuery } from '@/data/history';
import { useAccount, useAccountState } from '@/hooks/account/contexts';
import { useSitesQuery } from '@/hooks/sites';
import { useQueueItems, useQueueValue } from '@/hooks/sync';
import { buildLocalHistory } from '@/services/history/localHistory';
import { buildHistoryGroups } from '@/utils/historyRecords';

/** Fetches only while the screen is in front. */
export function useHistoryQuery(): UseInfiniteQueryResult<HistoryEntry[]> {
  return useInfiniteQuery({
    ...defineHistoryQuery(useAccount().apiClient),
    subscribed: useIsFocused(),
  });
}

function combineCheckpoints(results: { data?: Checkpoint[] }[]): Checkpoint[] {
  return results.flatMap(({ data }) => data ?? []);
}

/** The server's `entries` together with what is still on the phone. */
export function useHistoryGroups(entries: HistoryEntry[] | undefined): HistoryGroup[] {
  const { apiClient, queues } = useAccount();
  const sites = useSitesQuery().data;
  const checkpoints = useQueries({
    combine: combineCheckpoints,
    queries: (sites ?? []).map(({ id }) => defineCheckpointsQuery(apiClient, id)),
  });
  const latestShift = useAccountState((state) => state.shift.latestShift);
  const recordItems = useQueueItems(queues.records, ({ type }) => type !== 'ping');
  const sosItems = useQueueValue(queues.sos, (queue) => queue.getItems());

  return useMemo(() => {
    const queueItems = [...recordItems, ...sosItems];
    const local = buildLocalHistory({ checkpoints, latestShift, queueItems, sites: sites ?? [] });
    return buildHistoryGroups(entries ?? [], local);
  }, [checkpoints, entries, latestShift, recordItems, sites, sosItems]);
}
