import type { UseQueryResult } from '@tanstack/react-query';
import type { NightSummary } from '@/data/summary';
import type { Schemas } from '@/data/types';

import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { defineCompletionQuery, defineSummaryQuery } from '@/data/summary';
import { useAccount } from '@/hooks/account/contexts';

// Scans and pings send no push, so a night that can still change is polled.
const LIVE_POLL_INTERVAL_MS = 20_000;
const FINAL_POLL_INTERVAL_MS = 5 * 60_000;

/** Fetches only while the screen is in front, and again each time that it returns there. */
export function useSummaryQuery(
  siteId: string,
  night: string | undefined,
): UseQueryResult<NightSummary> {
  return useQuery({
    ...defineSummaryQuery(useAccount().apiClient, siteId, night),
    refetchInterval: ({ state: { data } }) =>
      data?.state === 'finished' && !data.isProvisional
        ? FINAL_POLL_INTERVAL_MS
        : LIVE_POLL_INTERVAL_MS,
    staleTime: 0,
    subscribed: useIsFocused(),
  });
}

export function useCompletionQuery(siteId: string): UseQueryResult<Schemas['Completion']> {
  return useQuery({
    ...defineCompletionQuery(useAccount().apiClient, siteId),
    refetchInterval: LIVE_POLL_INTERVAL_MS,
  });
}
