import type { ReactElement } from 'react';
import type { MapPin } from '@/adapters/map';
import type { PeriodSummary } from '@/data/summary';

import { useMemo } from 'react';

import { MapArea } from '@/components/organisms/MapArea';

export const MAP_HEIGHT = 170;

function buildPins({ incidents, scanPoints }: PeriodSummary): MapPin[] {
  const scanPins = scanPoints.map(({ checkpointName, isFlagged, lat, lng }, index): MapPin => ({
    color: isFlagged ? 'warning' : 'success',
    id: `scan/${index}`,
    label: `${isFlagged ? 'Flagged scan' : 'Scan'} of ${checkpointName}`,
    lat,
    lng,
  }));
  const incidentPins = incidents.flatMap(({ id, lat, lng, severity, title }): MapPin[] =>
    lat === null || lng === null
      ? []
      : [
          {
            color: severity === 'high' ? 'danger' : 'accent',
            id,
            initials: '!',
            label: `Incident: ${title}`,
            lat,
            lng,
          },
        ],
  );
  return [...scanPins, ...incidentPins];
}

interface Props {
  period: PeriodSummary;
}

export function PeriodMap({ period }: Props): ReactElement {
  const pins = useMemo(() => buildPins(period), [period]);
  const trails = useMemo(() => period.trail.map(({ points }) => points), [period.trail]);
  return (
    <MapArea
      emptyMessage="No scan points or patrol trail on this night."
      height={MAP_HEIGHT}
      pins={pins}
      trails={trails}
    />
  );
}
