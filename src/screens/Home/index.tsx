import type { ReactElement } from 'react';
import type { ScrollView } from 'react-native';

import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { InitialsAvatar } from '@/components/atoms/InitialsAvatar';
import { ScanButton } from '@/components/molecules/ScanButton';
import { StartShiftButton } from '@/components/molecules/StartShiftButton';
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
import { RefusedReportsBanner } from './RefusedReportsBanner';
import { ShiftSection } from './ShiftSection';
import { TrackingWarnings } from './TrackingWarnings';

export function HomeTab(): ReactElement {
  const { queryClient, shifts } = useAccount();
  const name = useProfileQuery().data?.name;
  const site = useGuardSite();
  const isOnShift = Boolean(useActiveShift());
  const greeting = formatGreeting(useCurrentTime(60_000), site?.timezone);
  // In a short window, banners and long names push the lower sections out of view. So the main
  // action is fixed in the footer, and on shift the tiles, with Quick response, come first.
  const isShortWindow = useIsShortWindow();
  const bodyRef = useRef<ScrollView>(null);

  function scrollToResponseStatus(): void {
    bodyRef.current?.scrollTo({ animated: false, y: 0 });
  }

  const mainAction = isOnShift ? <ScanButton /> : site && <StartShiftButton siteId={site.id} />;
  // The keys keep an open sheet mounted when the order changes.
  const shiftSection = <ShiftSection hasStartButton={!isShortWindow} key="shift" />;
  const scanButton = isOnShift && !isShortWindow && (
    <ScanButton key="scan" style={styles.largeScanButton} />
  );
  const tiles = (isOnShift || site) && (
    <ActionTiles key="tiles" onResponseSent={scrollToResponseStatus} />
  );

  return (
    <TabScreen
      accessory={isOnShift ? <GpsStatusPill /> : name && <InitialsAvatar name={name} />}
      footer={
        <View style={styles.footer}>
          {isShortWindow && mainAction}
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
        <QuickResponseStatus />
        <TrackingWarnings />
        <RefusedReportsBanner />
        {isOnShift && isShortWindow ? [tiles, shiftSection] : [shiftSection, scanButton, tiles]}
        <DraftsCard />
      </ScrollBody>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.medium },
  largeScanButton: { minHeight: 68 },
});
