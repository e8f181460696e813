import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { DeletionRequest, DeletionRequestFilter } from '@/data/deletionRequests';
import type { ApiMutation } from '@/hooks/account/useApiMutation';

import { useInfiniteQuery } from '@tanstack/react-query';

import {
  approveDeletionRequest,
  createDeletionRequest,
  defineDeletionRequestsQuery,
  rejectDeletionRequest,
} from '@/data/deletionRequests';
import { useAccount } from '@/hooks/account/contexts';
import { useApiMutation } from '@/hooks/account/useApiMutation';

export function useDeletionRequestsQuery(
  filter: DeletionRequestFilter,
): UseInfiniteQueryResult<DeletionRequest[]> {
  return useInfiniteQuery(defineDeletionRequestsQuery(useAccount().apiClient, filter));
}

export function useRequestDeletion(): ApiMutation<void> {
  return useApiMutation(createDeletionRequest, ['account']);
}

export function useApproveDeletion(requestId: string): ApiMutation<void> {
  return useApiMutation(
    (client) => approveDeletionRequest(client, requestId),
    ['account', 'site', 'incident'],
  );
}

export function useRejectDeletion(requestId: string): ApiMutation<void, string> {
  return useApiMutation(
    (client, reason) => rejectDeletionRequest(client, requestId, reason),
    ['account'],
  );
}
