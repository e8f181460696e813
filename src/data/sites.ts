import type { AxiosInstance } from 'axios';
import type { QueryDefinition } from './queries';
import type { Schemas } from './types';

import { PERSISTED } from './queries';

export type Site = Schemas['SiteResponse'];

export function defineSitesQuery(client: AxiosInstance): QueryDefinition<Site[]> {
  return {
    ...PERSISTED,
    queryFn: async () => (await client.get('/sites')).data,
    queryKey: ['site', 'list'],
  };
}

export async function createSite(
  client: AxiosInstance,
  body: Schemas['SiteCreate'],
): Promise<Site> {
  return (await client.post('/sites', body)).data;
}

export async function updateSite(
  client: AxiosInstance,
  siteId: string,
  body: Schemas['SiteUpdate'],
): Promise<Site> {
  return (await client.patch(`/sites/${siteId}`, body)).data;
}

export async function deleteSite(client: AxiosInstance, siteId: string): Promise<void> {
  await client.delete(`/sites/${siteId}`);
}
