import type { HistoryGroup, HistoryRecord } from '@/utils/historyRecords';
import type { ReportDraft } from '@/utils/reportRules';

/** One row of the virtualized list. Consecutive items with the same `cardKey` share a card. */
export type HistoryItem = { cardKey?: string; key: string } & (
  | { draft: ReportDraft; type: 'draft' }
  | { group: HistoryGroup; type: 'groupHeading' }
  | { record: HistoryRecord; type: 'record' }
  | { type: 'draftsHeading' }
);

export function buildHistoryItems(drafts: ReportDraft[], groups: HistoryGroup[]): HistoryItem[] {
  const items: HistoryItem[] = drafts.length > 0 ? [{ key: 'drafts', type: 'draftsHeading' }] : [];
  for (const draft of drafts) {
    items.push({ cardKey: 'drafts', draft, key: `draft/${draft.id}`, type: 'draft' });
  }
  for (const group of groups) {
    items.push({ group, key: `group/${group.key}`, type: 'groupHeading' });
    for (const record of group.records) {
      items.push({ cardKey: group.key, key: record.id, record, type: 'record' });
    }
  }
  return items;
}
