import type { ReactElement } from 'react';

import { SitesFallback } from '@/components/organisms/SitesFallback';
import { useActiveShift, useGuardSite } from '@/hooks/shift';

import { OffShiftCard } from './OffShiftCard';
import { OnShiftCard } from './OnShiftCard';

interface Props {
  hasStartButton: boolean;
}

export function ShiftSection({ hasStartButton }: Props): ReactElement {
  const site = useGuardSite();
  const shift = useActiveShift();

  if (shift) {
    return <OnShiftCard shift={shift} timezone={site?.timezone} />;
  }
  return site ? <OffShiftCard hasStartButton={hasStartButton} site={site} /> : <SitesFallback />;
}
