import type { IncidentFilter } from '@/data/incidents';

import { STATUS_APPEARANCE } from '@/utils/incidentLabels';
import { addNights } from '@/utils/nights';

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
  { label: 'Last 7 nights', value: 'week' },
  { label: 'Last 30 nights', value: 'month' },
  { label: 'One night', value: 'pickedNight' },
] as const;

export type StatusOption = (typeof STATUS_OPTIONS)[number]['value'];
export type DateOption = (typeof DATE_OPTIONS)[number]['value'];

export function buildStatusFilter(option: StatusOption): IncidentFilter {
  if (option === 'any') {
    return {};
  }
  return { status: option === 'open' ? ['submitted', 'under_review'] : [option] };
}

export function buildDateFilter(
  option: DateOption,
  currentNight: string,
  pickedNight: string,
): IncidentFilter {
  const filters: Record<DateOption, IncidentFilter> = {
    any: {},
    month: { firstNight: addNights(currentNight, -29) },
    pickedNight: { firstNight: pickedNight, lastNight: pickedNight },
    tonight: { firstNight: currentNight },
    week: { firstNight: addNights(currentNight, -6) },
  };
  return filters[option];
}
