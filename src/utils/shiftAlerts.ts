import type { LucideIcon } from 'lucide-react-native';
import type { Tone } from '@/assets/theme';
import type { PatrolAlert } from '@/data/alerts';
import type { EmergencyResponse } from '@/data/responses';

import BatteryLowIcon from 'lucide-react-native/icons/battery-low';
import TimerIcon from 'lucide-react-native/icons/timer';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';

import { RESPONSE_PRESETS } from './responsePresets';
import { formatTime } from './timeFormats';

/** A quick response or a patrol alert, in the one form in which an admin sees both. */
export interface ShiftAlert {
  detail: null | string;
  icon: LucideIcon;
  /** Someone may be in danger. */
  isUrgent: boolean;
  label: string;
  occurredAt: string;
  record: EmergencyResponse | PatrolAlert;
  tone: Tone;
  topic: 'emergency_response' | 'patrol_alert';
}

const PATROL_ALERT_KINDS: Record<
  PatrolAlert['kind'],
  { formatDetail(alert: PatrolAlert): string; icon: LucideIcon; label: string; tone: Tone }
> = {
  low_battery: {
    formatDetail: ({ battery }) => `Phone battery fell to ${Math.round((battery ?? 0) * 100)}%`,
    icon: BatteryLowIcon,
    label: 'Low battery',
    tone: 'warning',
  },
  ping_timeout: {
    formatDetail: ({ siteTimezone, startedAt }) =>
      `Phone silent since ${formatTime(startedAt, siteTimezone)}`,
    icon: WifiOffIcon,
    label: 'No signal',
    tone: 'dangerText',
  },
  round_overdue: {
    formatDetail: ({ roundNumber, siteTimezone, startedAt }) =>
      `Round ${roundNumber} was not finished by ${formatTime(startedAt, siteTimezone)}`,
    icon: TimerIcon,
    label: 'Round overdue',
    tone: 'warning',
  },
};

export function buildResponseAlert(record: EmergencyResponse): ShiftAlert {
  return {
    ...RESPONSE_PRESETS[record.preset],
    detail: record.note,
    isUrgent: record.preset !== 'all_clear',
    occurredAt: record.sentAt,
    record,
    topic: 'emergency_response',
  };
}

export function buildPatrolAlert(record: PatrolAlert): ShiftAlert {
  const { formatDetail, ...appearance } = PATROL_ALERT_KINDS[record.kind];
  return {
    ...appearance,
    detail: formatDetail(record),
    isUrgent: record.kind === 'ping_timeout',
    occurredAt: record.raisedAt,
    record,
    topic: 'patrol_alert',
  };
}

/** Urgent alerts first, so that routine ones never push them out of view. Then the newest first. */
export function compareShiftAlerts(a: ShiftAlert, b: ShiftAlert): number {
  if (a.isUrgent !== b.isUrgent) {
    return a.isUrgent ? -1 : 1;
  }
  return Date.parse(b.occurredAt) - Date.parse(a.occurredAt);
}
