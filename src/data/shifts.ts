import type { AxiosInstance } from 'axios';
import type { Schemas } from './types';

export type ShiftRecord = Schemas['ShiftResponse'];

export async function startShift(
  client: AxiosInstance,
  body: Schemas['ShiftCreate'],
): Promise<void> {
  await client.post('/shifts', body);
}

export async function endShift(
  client: AxiosInstance,
  shiftId: string,
  endedAt: string,
): Promise<void> {
  await client.post(`/shifts/${shiftId}/end`, { endedAt });
}

export async function fetchLatestShift(client: AxiosInstance): Promise<ShiftRecord | undefined> {
  return (await client.get('/shifts', { params: { limit: 1 } })).data.items[0];
}
