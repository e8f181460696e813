import type { QueuedUpload } from '@/services/incidents/AttachmentUploader';
import type { QueueItem } from '@/services/sync/types';
import type { ReportDraft, SubmittedReport } from '@/utils/reportRules';

import { useMemo } from 'react';

import { useAccount, useAccountState } from '@/hooks/account/contexts';
import { useQueueItems, useQueueValue } from '@/hooks/sync';
import { filterItemsByType } from '@/services/sync/queueItems';

/** Submitted reports that the server does not have yet, newest first. They are read-only. */
export function useUnsentReports(): SubmittedReport[] {
  const items = useQueueItems(useAccount().queues.records, ({ type }) => type === 'report');
  return useMemo(
    () =>
      filterItemsByType(items, 'report')
        .map(({ body }) => body)
        .reverse(),
    [items],
  );
}

/** The reports that the guard can still edit, last changed first. */
export function useDrafts(): ReportDraft[] {
  const draftsById = useAccountState((state) => state.drafts.byId);
  const unsentReports = useUnsentReports();
  return useMemo(
    () =>
      Object.values(draftsById)
        .filter((draft) => !unsentReports.some(({ id }) => id === draft.id))
        .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt)),
    [draftsById, unsentReports],
  );
}

/** The files of one report that are still on this phone, in sending order. */
export function useQueuedUploads(incidentId: string): QueueItem<QueuedUpload>[] {
  const items = useQueueValue(useAccount().queues.uploads, (queue) => queue.getItems());
  return filterItemsByType(items, 'attachment').filter(
    ({ body }) => body.incidentId === incidentId,
  );
}
