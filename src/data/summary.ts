import type { AxiosInstance } from 'axios';
import type { QueryDefinition } from './queries';
import type { Schemas } from './types';

export type NightSummary = Schemas['SummaryResponse'];

/** `night` is the ISO date on which the night starts. */
export function defineSummaryQuery(
  client: AxiosInstance,
  siteId: string,
  night: string,
): QueryDefinition<NightSummary> {
  return {
    queryFn: async () => (await client.get('/summary', { params: { night, siteId } })).data,
    queryKey: ['site', siteId, 'summary', night],
  };
}
