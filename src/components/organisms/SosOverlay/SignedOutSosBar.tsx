import type { ReactElement } from 'react';

import SirenIcon from 'lucide-react-native/icons/siren';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { RoundSosButton } from '@/components/molecules/RoundSosButton';
import { useAccount, useAccountState } from '@/hooks/account/contexts';
import { selectHasOpenSos, setOverlayMinimized } from '@/store/sos';

import { OverlayButton } from './OverlayButton';

/** Below the sign-in screen, so that an expired session leaves the alarm and the call in reach. */
export function SignedOutSosBar(): ReactElement {
  const { store } = useAccount();
  const hasOpenSos = useAccountState(selectHasOpenSos);
  const paddingBottom = useSafeAreaInsets().bottom + spacing.medium;
  if (hasOpenSos) {
    return (
      <View style={[styles.bar, styles.activeBar, { paddingBottom }]}>
        <OverlayButton
          icon={SirenIcon}
          label="SOS active: go back"
          onPress={() => store.dispatch(setOverlayMinimized(false))}
        />
      </View>
    );
  }
  return (
    <View style={[styles.bar, styles.idleBar, { paddingBottom }]}>
      <AppText color="textSecondary" style={styles.explanation} variant="caption">
        In danger? Hold SOS. The alarm and the call work before you sign in.
      </AppText>
      <RoundSosButton />
    </View>
  );
}

const styles = StyleSheet.create({
  activeBar: { backgroundColor: colors.danger },
  bar: { paddingHorizontal: spacing.gutter, paddingTop: spacing.medium },
  explanation: { flex: 1 },
  idleBar: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    flexDirection: 'row',
    gap: spacing.large,
  },
});
