import type { ReactElement } from 'react';
import type { Tone } from '@/assets/theme';
import type { GpsStatus } from '@/store/tracking';

import { Pill } from '@/components/atoms/Pill';
import { useAccountState } from '@/hooks/account/contexts';

const PILLS: Record<GpsStatus, { label: string; tone: Tone }> = {
  denied: { label: 'GPS off', tone: 'dangerText' },
  good: { label: 'GPS good', tone: 'success' },
  off: { label: 'GPS off', tone: 'dangerText' },
  searching: { label: 'Finding GPS', tone: 'warning' },
  stale: { label: 'GPS lost', tone: 'warning' },
};

export function GpsStatusPill(): ReactElement {
  const status = useAccountState((state) => state.tracking.gpsStatus);
  return <Pill hasDot {...PILLS[status]} />;
}
