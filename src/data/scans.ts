import type { AxiosInstance } from 'axios';
import type { Schemas } from './types';

export async function createScan(
  client: AxiosInstance,
  body: Schemas['ScanCreate'],
): Promise<void> {
  await client.post('/scans', body);
}

export async function fetchShiftScans(
  client: AxiosInstance,
  shiftId: string,
): Promise<Schemas['ScanResponse'][]> {
  return (await client.get(`/shifts/${shiftId}/scans`)).data;
}
