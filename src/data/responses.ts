import type { AxiosInstance } from 'axios';
import type { QueryDefinition } from './queries';
import type { Schemas } from './types';

import { PERSISTED } from './queries';

export type EmergencyResponse = Schemas['EmergencyResponseDetail'];

/** The guard's newest response, or null when they have sent none. */
export function defineLatestResponseQuery(
  client: AxiosInstance,
): QueryDefinition<EmergencyResponse | null> {
  return {
    ...PERSISTED,
    queryFn: async () =>
      (await client.get('/responses', { params: { limit: 1 } })).data.items[0] ?? null,
    queryKey: ['emergency_response', 'latest'],
  };
}

export async function createResponse(
  client: AxiosInstance,
  body: Schemas['EmergencyResponseCreate'],
): Promise<EmergencyResponse> {
  return (await client.post('/responses', body)).data;
}

export async function acknowledgeResponse(
  client: AxiosInstance,
  responseId: string,
): Promise<void> {
  await client.post(`/responses/${responseId}/acknowledge`);
}
