import type { ReactElement } from 'react';
import type { Incident } from '@/data/incidents';

import { MapArea } from '@/components/organisms/MapArea';
import { useAccount } from '@/hooks/account/contexts';
import { SEVERITY_APPEARANCE } from '@/utils/incidentLabels';

interface Props {
  incident: Incident;
}

export function IncidentMap({ incident }: Props): ReactElement {
  const { id, lat, lng, severity, shiftId, title } = incident;
  const isWithheld = useAccount().role === 'secretary' && !shiftId;
  const color = SEVERITY_APPEARANCE[severity].tone;
  return (
    <MapArea
      emptyMessage={
        isWithheld ? 'Reported off shift, so the position is not shown.' : 'Position unknown'
      }
      height={140}
      pins={
        lat === null || lng === null ? [] : [{ color, hasHalo: true, id, label: title, lat, lng }]
      }
    />
  );
}
