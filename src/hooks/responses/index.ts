import type { EmergencyResponse } from '@/data/responses';
import type { QueuedResponse } from '@/services/responses/QuickResponseService';

import { useQuery } from '@tanstack/react-query';

import { defineLatestResponseQuery } from '@/data/responses';
import { useAccount } from '@/hooks/account/contexts';
import { useQueueValue } from '@/hooks/sync';

export function useLatestResponse(): EmergencyResponse | null | undefined {
  return useQuery(defineLatestResponseQuery(useAccount().apiClient)).data;
}

export function useUnsentResponses(): QueuedResponse[] {
  const { queues, quickResponses } = useAccount();
  useQueueValue(queues.records, (queue) => queue.getItems());
  return quickResponses.getUnsentResponses();
}
