import type { AxiosInstance } from 'axios';
import type { QueryDefinition } from './queries';
import type { Schemas } from './types';

export type SosAlert = Schemas['SosResponse'];

export function defineSosQuery(client: AxiosInstance, alertId: string): QueryDefinition<SosAlert> {
  return {
    queryFn: async () => (await client.get(`/sos/${alertId}`)).data,
    queryKey: ['sos', 'detail', alertId],
  };
}

/** The first page, newest first. */
export async function fetchOwnOpenAlerts(client: AxiosInstance): Promise<SosAlert[]> {
  return (await client.get('/sos', { params: { isOpen: true } })).data.items;
}

export async function createSos(
  client: AxiosInstance,
  body: Schemas['SosCreate'],
): Promise<SosAlert> {
  return (await client.post('/sos', body)).data;
}

export async function updateSosPosition(
  client: AxiosInstance,
  alertId: string,
  body: Schemas['SosPosition'],
): Promise<void> {
  await client.post(`/sos/${alertId}/positions`, body);
}

export async function resolveSos(
  client: AxiosInstance,
  alertId: string,
  resolvedAt: string,
): Promise<void> {
  await client.post(`/sos/${alertId}/resolve`, { resolvedAt });
}
