import type { EmergencyResponse } from '@/data/responses';
import type { QueuedResponse } from '@/services/responses/QuickResponseService';

import { useQuery } from '@tanstack/react-query';

import { defineLatestResponseQuery } from '@/data/responses';
import { useAccount } from '@/hooks/account/contexts';
import { useQueueItems } from '@/hooks/sync';
import { filterItemsByType } from '@/services/sync/queueItems';

export function useLatestResponse(): EmergencyResponse | null | undefined {
  return useQuery(defineLatestResponseQuery(useAccount().apiClient)).data;
}

export function useUnsentResponses(): QueuedResponse[] {
  const { records } = useAccount().queues;
  const items = useQueueItems(records, ({ type }) => type === 'quickResponse');
  return filterItemsByType(items, 'quickResponse');
}
