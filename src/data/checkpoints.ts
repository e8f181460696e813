import type { AxiosInstance } from 'axios';
import type { QueryDefinition } from './queries';
import type { Schemas } from './types';

import { PERSISTED } from './queries';

export type Checkpoint = Schemas['CheckpointResponse'];

export function defineCheckpointsQuery(
  client: AxiosInstance,
  siteId: string,
): QueryDefinition<Checkpoint[]> {
  return {
    ...PERSISTED,
    queryFn: async () => (await client.get(`/sites/${siteId}/checkpoints`)).data,
    queryKey: ['site', siteId, 'checkpoints'],
  };
}

export async function createCheckpoint(
  client: AxiosInstance,
  siteId: string,
  body: Schemas['CheckpointCreate'],
): Promise<Checkpoint> {
  return (await client.post(`/sites/${siteId}/checkpoints`, body)).data;
}

export async function updateCheckpoint(
  client: AxiosInstance,
  checkpointId: string,
  body: Schemas['CheckpointUpdate'],
): Promise<Checkpoint> {
  return (await client.patch(`/checkpoints/${checkpointId}`, body)).data;
}

export async function replaceCheckpointCode(
  client: AxiosInstance,
  checkpointId: string,
): Promise<Checkpoint> {
  return (await client.post(`/checkpoints/${checkpointId}/replace-code`)).data;
}

export async function deleteCheckpoint(client: AxiosInstance, checkpointId: string): Promise<void> {
  await client.delete(`/checkpoints/${checkpointId}`);
}
