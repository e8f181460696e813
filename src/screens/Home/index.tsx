import type { ReactElement } from 'react';
import type { ScrollView } from 'react-native';

import { useRef } from 'react';

import { InitialsAvatar } from '@/components/atoms/InitialsAvatar';
import { ScrollBody } from '@/components/templates/ScrollBody';
import { TabScreen } from '@/components/templates/TabScreen';
import { useAccount } from '@/hooks/account/contexts';
import { useCurrentTime } from '@/hooks/account/useCurrentTime';
import { useProfileQuery } from '@/hooks/profile';
import { useActiveShift, useGuardSite } from '@/hooks/shift';
import { getFirstName } from '@/utils/textFormats';
import { formatGreeting } from '@/utils/timeFormats';

import { ActionTiles } from './ActionTiles';
import { DraftsCard } from './DraftsCard';
import { GpsStatusPill } from './GpsStatusPill';
import { LargeSosButton } from './LargeSosButton';
import { QuickResponseStatus } from './QuickResponseStatus';
import { ShiftSection } from './ShiftSection';
import { TrackingWarnings } from './TrackingWarnings';

export function HomeTab(): ReactElement {
  const { queryClient, shifts } = useAccount();
  const name = useProfileQuery().data?.name;
  const site = useGuardSite();
  const isOnShift = Boolean(useActiveShift());
  const greeting = formatGreeting(useCurrentTime(60_000), site?.timezone);
  const bodyRef = useRef<ScrollView>(null);

  return (
    <TabScreen
      accessory={isOnShift ? <GpsStatusPill /> : name && <InitialsAvatar name={name} />}
      footer={<LargeSosButton />}
      overline={name ? `${greeting}, ${getFirstName(name)}` : greeting}
      showsOwnSos
      title={site?.name ?? 'Night Patrol'}
    >
      <ScrollBody
        onRefresh={() => Promise.all([queryClient.invalidateQueries(), shifts.refresh()])}
        ref={bodyRef}
      >
        <TrackingWarnings />
        <QuickResponseStatus />
        <ShiftSection />
        {/* On a small phone the response's status is above the visible area. */}
        {(isOnShift || site) && (
          <ActionTiles onResponseSent={() => bodyRef.current?.scrollTo({ y: 0 })} />
        )}
        <DraftsCard />
      </ScrollBody>
    </TabScreen>
  );
}
