import type { ReactElement } from 'react';
import type { PatrolAlert } from '@/data/alerts';

import ClockIcon from 'lucide-react-native/icons/clock';

import { NoticeBanner } from '@/components/molecules/NoticeBanner';
import { QueryFallback } from '@/components/molecules/QueryFallback';
import { GuardPositionMap } from '@/components/organisms/GuardPositionMap';
import { useCurrentTime } from '@/hooks/account/useCurrentTime';
import { useGuardsOnShiftQuery } from '@/hooks/shift';
import { formatAge } from '@/utils/timeFormats';

/** A patrol alert stores no position, so this reads the guard's from their active shift. */
export function LastPosition({ alert }: { alert: PatrolAlert }): ReactElement {
  const query = useGuardsOnShiftQuery(alert.siteId);
  const now = useCurrentTime(10_000);
  if (!query.data) {
    return <QueryFallback isErrorCompact query={query} />;
  }
  const guard = query.data.find(({ shiftId }) => shiftId === alert.shiftId);
  if (!guard) {
    return (
      <NoticeBanner icon={ClockIcon} message="The shift has ended. Its trail is in the Summary." />
    );
  }
  return (
    <GuardPositionMap
      caption={`Position taken ${formatAge(now - Date.parse(guard.positionAt ?? guard.startedAt))}`}
      color="accent"
      guardName={alert.guardName}
      lat={guard.lat}
      lng={guard.lng}
    />
  );
}
