import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import type { operations } from './generated/schema';
import type { PagedQueryDefinition } from './pagination';
import type { QueryDefinition } from './queries';
import type { Schemas } from './types';

import { definePagedQuery } from './pagination';

export type Incident = Schemas['IncidentResponse'];
export type IncidentListItem = Schemas['IncidentListItem'];
export type IncidentFilter = NonNullable<operations['list_incidents']['parameters']['query']>;

/** Half the time for which the server guarantees a media URL. */
const MEDIA_URL_REFRESH_INTERVAL_MS = 5 * 60_000;

export function defineIncidentsQuery(
  client: AxiosInstance,
  filter: IncidentFilter,
): PagedQueryDefinition<IncidentListItem> {
  return definePagedQuery(client, ['incident', 'list'], '/incidents', filter);
}

export function defineIncidentQuery(
  client: AxiosInstance,
  incidentId: string,
): QueryDefinition<Incident> {
  return {
    queryFn: async () => (await client.get(`/incidents/${incidentId}`)).data,
    queryKey: ['incident', 'detail', incidentId],
    refetchInterval: MEDIA_URL_REFRESH_INTERVAL_MS,
  };
}

export async function createIncident(
  client: AxiosInstance,
  body: Schemas['IncidentCreate'],
): Promise<Incident> {
  return (await client.post('/incidents', body)).data;
}

/** `form` holds `id` and `file`. There is no total timeout, so the caller aborts a stalled upload. */
export async function uploadAttachment(
  client: AxiosInstance,
  incidentId: string,
  form: FormData,
  options: Pick<AxiosRequestConfig, 'onUploadProgress' | 'signal'>,
): Promise<void> {
  await client.post(`/incidents/${incidentId}/attachments`, form, { ...options, timeout: 0 });
}

export async function changeIncidentStatus(
  client: AxiosInstance,
  incidentId: string,
  body: Schemas['IncidentStatusUpdate'],
): Promise<Incident> {
  return (await client.post(`/incidents/${incidentId}/status`, body)).data;
}
