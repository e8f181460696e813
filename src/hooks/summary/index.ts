import type { UseQueryResult } from '@tanstack/react-query';
import type { NightSummary } from '@/data/summary';

import { useQuery } from '@tanstack/react-query';

import { defineSummaryQuery } from '@/data/summary';
import { useAccount } from '@/hooks/account/contexts';

export function useSummaryQuery(siteId: string, night: string): UseQueryResult<NightSummary> {
  return useQuery(defineSummaryQuery(useAccount().apiClient, siteId, night));
}
