import type { AxiosInstance } from 'axios';
import type { IncidentListItem } from './incidents';
import type { Page } from './pagination';
import type { QueryDefinition } from './queries';
import type { EmergencyResponse } from './responses';
import type { SosAlert } from './sos';
import type { Schemas } from './types';

const PAGE_SIZE = 200;

export type PatrolAlert = Schemas['PatrolAlertDetail'];

async function fetchAllPages<Item>(
  client: AxiosInstance,
  path: string,
  params: object,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: null | string = null;
  do {
    const page: Page<Item> = (
      await client.get(path, { params: { ...params, cursor, limit: PAGE_SIZE } })
    ).data;
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

/** Every open record of `topic`, newest first. Not persisted: a stale copy would ring at launch. */
function defineOpenQuery<Item>(
  client: AxiosInstance,
  topic: Schemas['PushTopic'],
  path: string,
  params: object = {},
): QueryDefinition<Item[]> {
  return {
    // React Query restarts a running fetch only for a query that has data. Without initialData, a
    // push during the first fetch would be answered with that fetch's older reply.
    initialData: [],
    initialDataUpdatedAt: 0,
    queryFn: () => fetchAllPages(client, path, params),
    queryKey: [topic, 'open'],
  };
}

export function defineOpenSosQuery(client: AxiosInstance): QueryDefinition<SosAlert[]> {
  return defineOpenQuery(client, 'sos', '/sos', { isOpen: true });
}

export function defineOpenResponsesQuery(
  client: AxiosInstance,
): QueryDefinition<EmergencyResponse[]> {
  return defineOpenQuery(client, 'emergency_response', '/responses', { isOpen: true });
}

export function defineOpenPatrolAlertsQuery(client: AxiosInstance): QueryDefinition<PatrolAlert[]> {
  return defineOpenQuery(client, 'patrol_alert', '/patrol-alerts');
}

/** The high-severity incidents whose review has not started. */
export function defineUrgentIncidentsQuery(
  client: AxiosInstance,
): QueryDefinition<IncidentListItem[]> {
  return defineOpenQuery(client, 'incident', '/incidents', {
    severity: 'high',
    status: 'submitted',
  });
}

export async function acknowledgeSosAlert(client: AxiosInstance, alertId: string): Promise<void> {
  await client.post(`/sos/${alertId}/acknowledge`);
}

export async function acknowledgePatrolAlert(
  client: AxiosInstance,
  alertId: string,
): Promise<void> {
  await client.post(`/patrol-alerts/${alertId}/acknowledge`);
}
