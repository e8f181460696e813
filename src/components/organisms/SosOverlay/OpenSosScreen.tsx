import type { ReactElement } from 'react';
import type { OpenSos } from '@/store/sos';

import { useQuery } from '@tanstack/react-query';
import LogInIcon from 'lucide-react-native/icons/log-in';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import { useEffect } from 'react';
import {
  AccessibilityInfo,
  BackHandler,
  Keyboard,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing, tintColor } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { GradientFill } from '@/components/atoms/GradientFill';
import { HoldFill } from '@/components/atoms/HoldFill';
import { HoldControl } from '@/components/molecules/HoldControl';
import { announceSuccess } from '@/components/molecules/toast';
import { CrashBoundary } from '@/components/organisms/CrashBoundary';
import { defineSosQuery } from '@/data/sos';
import { useAccount, useAccountState } from '@/hooks/account/contexts';
import { setOverlayMinimized } from '@/store/sos';
import { describeSosEnd } from '@/utils/sosSteps';

import { AlarmHeader } from './AlarmHeader';
import { CallAdminButton } from './CallAdminButton';
import { DeliverySteps } from './DeliverySteps';
import { OverlayButton } from './OverlayButton';
import { ShareLocationButton } from './ShareLocationButton';

/** The screens below get neither the keyboard nor Android's back button. */
function useExclusiveInput(): void {
  useEffect(() => {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility('SOS active');
    const subscription =
      Platform.OS === 'android'
        ? BackHandler.addEventListener('hardwareBackPress', () => true)
        : undefined;
    return () => subscription?.remove();
  }, []);
}

interface Props {
  sos: OpenSos;
}

export function OpenSosScreen({ sos }: Props): ReactElement {
  const account = useAccount();
  const insets = useSafeAreaInsets();
  const isExpired = useAccountState((state) => state.session.isExpired);
  const { data: alert } = useQuery({
    ...defineSosQuery(account.apiClient, sos.id),
    enabled: Boolean(sos.sentAt),
  });
  const { reportError } = account.adapters.crashReports;
  useExclusiveInput();

  function confirmSafety(): void {
    const { isOnline } = account.store.getState().sync;
    const { isStalled } = account.queues.sos;
    account.sos.resolveSos();
    announceSuccess(describeSosEnd({ isExpired, isOnline, isStalled }));
  }

  return (
    <View
      aria-label="SOS active"
      aria-modal
      role="alertdialog"
      style={[styles.screen, { paddingBottom: insets.bottom, paddingTop: insets.top }]}
    >
      <GradientFill from="danger" to="dangerDeep" />
      <ScrollView contentContainerStyle={styles.status} tabIndex={0}>
        <AlarmHeader sos={sos} />
        {/* A part that shows server data must not take the control that ends the SOS with it. */}
        <CrashBoundary onError={reportError} renderFallback={() => null}>
          <DeliverySteps alert={alert} sos={sos} />
        </CrashBoundary>
        {sos.isRaisedHere && <ShareLocationButton />}
      </ScrollView>
      <View style={styles.actions}>
        {isExpired && (
          <OverlayButton
            icon={LogInIcon}
            label="Sign in again"
            onPress={() => account.store.dispatch(setOverlayMinimized(true))}
          />
        )}
        <CrashBoundary onError={reportError} renderFallback={() => null}>
          <CallAdminButton acknowledgedBy={alert?.ackBy} siteId={alert?.siteId ?? sos.siteId} />
        </CrashBoundary>
        <HoldControl
          actionLabel="End the SOS"
          label="Hold: I'm safe"
          onComplete={confirmSafety}
          style={styles.safeButton}
        >
          {(progress) => (
            <>
              <HoldFill color={tintColor('success', 0.5)} progress={progress} />
              <ShieldCheckIcon color={colors.background} size={22} />
              <AppText color="background" variant="heading">
                {"Hold: I'm safe"}
              </AppText>
            </>
          )}
        </HoldControl>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    gap: spacing.medium,
    paddingBottom: spacing.gutter,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.small,
  },
  safeButton: {
    alignItems: 'center',
    backgroundColor: colors.white,
    borderRadius: radii.card,
    flexDirection: 'row',
    gap: spacing.small,
    justifyContent: 'center',
    minHeight: 72,
    overflow: 'hidden',
  },
  screen: { backgroundColor: colors.dangerDark, inset: 0, position: 'absolute' },
  status: {
    flexGrow: 1,
    gap: spacing.large,
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.small,
  },
});
