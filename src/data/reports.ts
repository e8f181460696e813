import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import type { Schemas } from './types';

export async function createIncident(
  client: AxiosInstance,
  body: Schemas['IncidentCreate'],
): Promise<Schemas['IncidentResponse']> {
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
