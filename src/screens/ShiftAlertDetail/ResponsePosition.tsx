import type { ReactElement } from 'react';
import type { EmergencyResponse } from '@/data/responses';

import { GuardPositionMap } from '@/components/organisms/GuardPositionMap';
import { useCurrentTime } from '@/hooks/account/useCurrentTime';
import { formatAge } from '@/utils/timeFormats';

export function ResponsePosition({ response }: { response: EmergencyResponse }): ReactElement {
  const { guardName, lat, lng, positionAt } = response;
  const now = useCurrentTime(10_000);
  // Version 1.0.0 of the app sends no positionAt.
  const caption = positionAt
    ? `Position taken ${formatAge(now - Date.parse(positionAt))}`
    : 'Last known position, age unknown';
  return (
    <GuardPositionMap caption={caption} color="accent" guardName={guardName} lat={lat} lng={lng} />
  );
}
