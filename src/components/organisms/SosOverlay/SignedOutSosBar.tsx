import type { ReactElement } from 'react';

import SirenIcon from 'lucide-react-native/icons/siren';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/assets/theme';
import { useAccount, useAccountState } from '@/hooks/account/contexts';
import { selectHasOpenSos, setOverlayMinimized } from '@/store/sos';

import { OverlayButton } from './OverlayButton';
import { SosButtonBar } from './SosButtonBar';

/** Below the sign-in screen, so that an expired session leaves the alarm and the call in reach. */
export function SignedOutSosBar(): ReactElement {
  const { store } = useAccount();
  const hasOpenSos = useAccountState(selectHasOpenSos);
  const paddingBottom = useSafeAreaInsets().bottom + spacing.medium;
  if (hasOpenSos) {
    return (
      <View style={[styles.bar, { paddingBottom }]}>
        <OverlayButton
          icon={SirenIcon}
          label="SOS active: go back"
          onPress={() => store.dispatch(setOverlayMinimized(false))}
        />
      </View>
    );
  }
  return (
    <SosButtonBar explanation="In danger? Hold SOS. The alarm and the call work before you sign in." />
  );
}

const styles = StyleSheet.create({
  bar: {
    backgroundColor: colors.danger,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.medium,
  },
});
