import type { AxiosInstance } from 'axios';
import type { QueryDefinition } from './queries';
import type { Schemas } from './types';

export type NightSummary = Schemas['SummaryResponse'];
export type PeriodSummary = Schemas['PeriodSummary'];

/** `night` is the ISO date on which the night starts. Without it, the server chooses the night. */
export function defineSummaryQuery(
  client: AxiosInstance,
  siteId: string,
  night: string | undefined,
): QueryDefinition<NightSummary> {
  return {
    queryFn: async () => (await client.get('/summary', { params: { night, siteId } })).data,
    queryKey: ['site', siteId, 'summary', { night }],
  };
}

/** The night in progress, or the coming one during the day. */
export function defineCompletionQuery(
  client: AxiosInstance,
  siteId: string,
): QueryDefinition<Schemas['Completion']> {
  return {
    queryFn: async () => (await client.get('/summary/completion', { params: { siteId } })).data,
    queryKey: ['site', siteId, 'completion'],
  };
}
