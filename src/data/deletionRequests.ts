import type { AxiosInstance } from 'axios';
import type { operations } from './generated/schema';
import type { PagedQueryDefinition } from './pagination';
import type { Schemas } from './types';

import { definePagedQuery } from './pagination';

export type DeletionRequest = Schemas['DeletionRequestResponse'];
export type DeletionRequestFilter = operations['list_deletion_requests']['parameters']['query'];

export function defineDeletionRequestsQuery(
  client: AxiosInstance,
  filter: DeletionRequestFilter,
): PagedQueryDefinition<DeletionRequest> {
  return definePagedQuery(client, ['account', 'deletionRequests'], '/deletion-requests', filter);
}

export async function createDeletionRequest(client: AxiosInstance): Promise<void> {
  await client.post('/deletion-requests');
}

export async function approveDeletionRequest(
  client: AxiosInstance,
  requestId: string,
): Promise<void> {
  await client.post(`/deletion-requests/${requestId}/approve`);
}

export async function rejectDeletionRequest(
  client: AxiosInstance,
  requestId: string,
  reason: string,
): Promise<void> {
  await client.post(`/deletion-requests/${requestId}/reject`, { reason });
}

export async function findDeletedAccounts(
  client: AxiosInstance,
  userIds: string[],
): Promise<string[]> {
  return (await client.post('/deleted-accounts/lookup', { userIds })).data.userIds;
}
