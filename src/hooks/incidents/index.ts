import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import type { Incident, IncidentFilter, IncidentListItem } from '@/data/incidents';
import type { Schemas } from '@/data/types';
import type { ApiMutation } from '@/hooks/account/useApiMutation';

import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { changeIncidentStatus, defineIncidentQuery, defineIncidentsQuery } from '@/data/incidents';
import { useAccount } from '@/hooks/account/contexts';
import { useApiMutation } from '@/hooks/account/useApiMutation';

export function useIncidentsQuery(
  filter: IncidentFilter,
): UseInfiniteQueryResult<IncidentListItem[]> {
  return useInfiniteQuery(defineIncidentsQuery(useAccount().apiClient, filter));
}

export function useIncidentQuery(incidentId: string): UseQueryResult<Incident> {
  return useQuery(defineIncidentQuery(useAccount().apiClient, incidentId));
}

export function useChangeIncidentStatus(
  incidentId: string,
): ApiMutation<Incident, Schemas['IncidentStatusUpdate']> {
  return useApiMutation(
    (client, body) => changeIncidentStatus(client, incidentId, body),
    ['incident'],
  );
}
