import type { UseQueryResult } from '@tanstack/react-query';
import type { Site } from '@/data/sites';
import type { Schemas } from '@/data/types';
import type { ApiMutation } from '@/hooks/account/useApiMutation';

import { useQuery } from '@tanstack/react-query';

import { createSite, defineSitesQuery, deleteSite, updateSite } from '@/data/sites';
import { useAccount } from '@/hooks/account/contexts';
import { useApiMutation } from '@/hooks/account/useApiMutation';
import { useNewRecordId } from '@/hooks/account/useNewRecordId';

export function useSitesQuery(): UseQueryResult<Site[]> {
  return useQuery(defineSitesQuery(useAccount().apiClient));
}

/** Undefined while the sites load, and once the user no longer belongs to the site. */
export function useSite(siteId: null | string | undefined): Site | undefined {
  return useSitesQuery().data?.find((site) => site.id === siteId);
}

/** Updates the site, or creates one when `siteId` is undefined. */
export function useSaveSite(siteId?: string): ApiMutation<Site, Schemas['SiteCreate']> {
  const id = useNewRecordId();
  return useApiMutation(
    (client, body) =>
      siteId ? updateSite(client, siteId, body) : createSite(client, { ...body, id }),
    ['site'],
  );
}

export function useDeleteSite(): ApiMutation<void, string> {
  return useApiMutation(deleteSite, ['site', 'account']);
}
