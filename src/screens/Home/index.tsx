import type { ReactElement } from 'react';
import type { ScrollView } from 'react-native';

import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { InitialsAvatar } from '@/components/atoms/InitialsAvatar';
import { ScanButton } from '@/components/molecules/ScanButton';
import { ScrollBody } from '@/components/templates/ScrollBody';
import { TabScreen } from '@/components/templates/TabScreen';
import { useAccount } from '@/hooks/account/contexts';
import { useCurrentTime } from '@/hooks/account/useCurrentTime';
import { useIsShortWindow } from '@/hooks/layout/useIsShortWindow';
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
  // On a short screen, banners and long names would push Scan out of view, so it is fixed.
  const isScanInFooter = useIsShortWindow();
  const bodyRef = useRef<ScrollView>(null);

  return (
    <TabScreen
      accessory={isOnShift ? <GpsStatusPill /> : name && <InitialsAvatar name={name} />}
      footer={
        <View style={styles.footer}>
          {isOnShift && isScanInFooter && <ScanButton />}
          <LargeSosButton />
        </View>
      }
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
        {isOnShift && !isScanInFooter && <ScanButton style={styles.largeScanButton} />}
        {/* On a small phone the response's status is above the visible area. */}
        {(isOnShift || site) && (
          <ActionTiles onResponseSent={() => bodyRef.current?.scrollTo({ y: 0 })} />
        )}
        <DraftsCard />
      </ScrollBody>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.medium },
  largeScanButton: { minHeight: 68 },
});
