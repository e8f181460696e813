import type { ReactElement } from 'react';

import SirenIcon from 'lucide-react-native/icons/siren';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, tintColor } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { GradientFill } from '@/components/atoms/GradientFill';
import { HoldFill } from '@/components/atoms/HoldFill';
import { HoldRing } from '@/components/atoms/HoldRing';
import { HoldControl } from '@/components/molecules/HoldControl';
import { useAccount } from '@/hooks/account/contexts';
import { useIsShortWindow } from '@/hooks/layout/useIsShortWindow';

export function LargeSosButton(): ReactElement {
  const { sos } = useAccount();
  const isShortWindow = useIsShortWindow();
  const ringSize = isShortWindow ? 48 : 64;
  return (
    <HoldControl
      actionLabel="Send SOS"
      label="SOS"
      onComplete={() => sos.raiseSos()}
      style={[styles.button, { padding: isShortWindow ? spacing.medium : spacing.large }]}
    >
      {(progress) => (
        <>
          <GradientFill from="danger" to="dangerDark" />
          <HoldFill color={colors.dangerDeep} progress={progress} />
          <View style={[styles.icon, { height: ringSize, width: ringSize }]}>
            <HoldRing
              progress={progress}
              size={ringSize}
              strokeWidth={4}
              trackColor={tintColor('white', 0.35)}
            />
            <SirenIcon color={colors.white} size={ringSize * 0.44} />
          </View>
          <View style={styles.texts}>
            <AppText color="white" style={styles.title} variant="title">
              SOS
            </AppText>
            <AppText color="white" variant="captionStrong">
              {isShortWindow ? 'Hold for 2 seconds' : 'Press and hold for 2\u00A0seconds'}
            </AppText>
          </View>
        </>
      )}
    </HoldControl>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    backgroundColor: colors.danger,
    borderRadius: radii.sheet,
    flexDirection: 'row',
    gap: spacing.medium,
    overflow: 'hidden',
  },
  icon: { alignItems: 'center', justifyContent: 'center' },
  texts: { flex: 1 },
  title: { letterSpacing: 1.5 },
});
