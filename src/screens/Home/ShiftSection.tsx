import type { ReactElement } from 'react';

import { SitesFallback } from '@/components/organisms/SitesFallback';
import { useActiveShift, useGuardSite } from '@/hooks/shift';

import { OffShiftCard } from './OffShiftCard';
import { OnShiftCard } from './OnShiftCard';

export function ShiftSection(): ReactElement {
  const site = useGuardSite();
  const shift = useActiveShift();

  if (shift) {
    return <OnShiftCard shift={shift} timezone={site?.timezone} />;
  }
  return site ? <OffShiftCard site={site} /> : <SitesFallback />;
}
