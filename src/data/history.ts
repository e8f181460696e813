import type { AxiosInstance } from 'axios';
import type { PagedQueryDefinition } from './pagination';
import type { Schemas } from './types';

import { definePagedQuery } from './pagination';
import { PERSISTED_PAGES } from './queries';

export type HistoryEntry = Schemas['HistoryPage']['items'][number];

const PAGE_SIZE = 100;

/** The guard's shifts, scans, reports and SOS alerts, newest first. */
export function defineHistoryQuery(client: AxiosInstance): PagedQueryDefinition<HistoryEntry> {
  return {
    ...PERSISTED_PAGES,
    ...definePagedQuery(client, ['shift', 'history'], '/history', { limit: PAGE_SIZE }),
  };
}
