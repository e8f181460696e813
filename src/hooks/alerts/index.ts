import type { UseQueryResult } from '@tanstack/react-query';
import type { SosAlert } from '@/data/sos';
import type { ApiMutation } from '@/hooks/account/useApiMutation';
import type { ShiftAlert } from '@/utils/shiftAlerts';

import { useQuery } from '@tanstack/react-query';

import {
  acknowledgePatrolAlert,
  acknowledgeSosAlert,
  defineOpenPatrolAlertsQuery,
  defineOpenResponsesQuery,
  defineOpenSosQuery,
} from '@/data/alerts';
import { acknowledgeResponse } from '@/data/responses';
import { defineSosQuery } from '@/data/sos';
import { useAccount } from '@/hooks/account/contexts';
import { useApiMutation } from '@/hooks/account/useApiMutation';
import { buildPatrolAlert, buildResponseAlert, compareShiftAlerts } from '@/utils/shiftAlerts';
import { sortByUrgency } from '@/utils/sosAlerts';

const DETAIL_POLL_INTERVAL_MS = 30_000;

interface OpenShiftAlerts {
  alerts: ShiftAlert[];
  error: Error | null;
  isFetched: boolean;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

export function useOpenSosQuery(): UseQueryResult<SosAlert[]> {
  return useQuery({ ...defineOpenSosQuery(useAccount().apiClient), select: sortByUrgency });
}

/** Starts from the open list's copy, so the alert shows at once and with no network. */
export function useSosAlertQuery(alertId: string): UseQueryResult<SosAlert> {
  const openQuery = useOpenSosQuery();
  return useQuery({
    ...defineSosQuery(useAccount().apiClient, alertId),
    initialData: openQuery.data?.find(({ id }) => id === alertId),
    initialDataUpdatedAt: openQuery.dataUpdatedAt,
    refetchInterval: DETAIL_POLL_INTERVAL_MS,
  });
}

export function useAcknowledgeSos(alertId: string): ApiMutation<void> {
  return useApiMutation((client) => acknowledgeSosAlert(client, alertId), ['sos']);
}

export function useOpenShiftAlerts(): OpenShiftAlerts {
  const { apiClient } = useAccount();
  const responses = useQuery(defineOpenResponsesQuery(apiClient));
  const patrolAlerts = useQuery(defineOpenPatrolAlertsQuery(apiClient));
  return {
    alerts: [
      ...(responses.data ?? []).map(buildResponseAlert),
      ...(patrolAlerts.data ?? []).map(buildPatrolAlert),
    ].sort(compareShiftAlerts),
    error: responses.error ?? patrolAlerts.error,
    isFetched: responses.isFetched && patrolAlerts.isFetched,
    isFetching: responses.isFetching || patrolAlerts.isFetching,
    refetch: () => Promise.all([responses.refetch(), patrolAlerts.refetch()]),
  };
}

export function useAcknowledgeShiftAlert({ record, topic }: ShiftAlert): ApiMutation<void> {
  const sendRequest = topic === 'patrol_alert' ? acknowledgePatrolAlert : acknowledgeResponse;
  return useApiMutation((client) => sendRequest(client, record.id), [topic]);
}
