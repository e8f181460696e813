import type { AxiosInstance } from 'axios';
import type { QueryDefinition } from './queries';
import type { Schemas } from './types';

export const MAX_PINGS_PER_BATCH = 500;
const POLL_INTERVAL_MS = 10_000;

export type GuardOnShift = Schemas['GuardOnShift'];

export async function createPings(
  client: AxiosInstance,
  pings: Schemas['PingCreate'][],
): Promise<Schemas['PingBatchResponse']> {
  return (await client.post('/pings', { pings })).data;
}

/** Polled, because pings cause no push. An undefined `siteId` means all of the admin's sites. */
export function defineGuardsOnShiftQuery(
  client: AxiosInstance,
  siteId: string | undefined,
): QueryDefinition<GuardOnShift[]> {
  return {
    queryFn: async () => (await client.get('/guards-on-shift', { params: { siteId } })).data,
    queryKey: ['shift', 'guards', siteId],
    refetchInterval: POLL_INTERVAL_MS,
  };
}
