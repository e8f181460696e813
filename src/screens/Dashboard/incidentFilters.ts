import type { IncidentFilter } from '@/data/incidents';

import { STATUS_APPEARANCE } from '@/utils/incidentLabels';

export const STATUS_OPTIONS = [
  { label: 'Open', value: 'open' },
  { label: STATUS_APPEARANCE.submitted.label, value: 'submitted' },
  { label: STATUS_APPEARANCE.under_review.label, value: 'under_review' },
  { label: STATUS_APPEARANCE.closed.label, value: 'closed' },
  { label: 'Any status', value: 'any' },
] as const;

export const DATE_OPTIONS = [
  { label: 'Any date', value: 'any' },
  { label: 'Tonight', value: 'tonight' },
] as const;

export type StatusOption = (typeof STATUS_OPTIONS)[number]['value'];
export type DateOption = (typeof DATE_OPTIONS)[number]['value'];

export function buildStatusFilter(option: StatusOption): IncidentFilter {
  if (option === 'any') {
    return {};
  }
  return { status: option === 'open' ? ['submitted', 'under_review'] : [option] };
}

export function buildDateFilter(option: DateOption, currentNight: string): IncidentFilter {
  return option === 'tonight' ? { firstNight: currentNight } : {};
}
