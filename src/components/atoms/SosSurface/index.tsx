import type { ReactElement, ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/assets/theme';
import { GradientFill } from '@/components/atoms/GradientFill';

interface Props {
  children: ReactNode;
  isAcknowledged: boolean;
}

/** The red card of an open SOS. It darkens once an admin has acknowledged. */
export function SosSurface({ children, isAcknowledged }: Props): ReactElement {
  return (
    <View style={styles.surface}>
      {isAcknowledged ? (
        <GradientFill from="dangerDark" to="dangerDeep" />
      ) : (
        <GradientFill from="danger" to="dangerDark" />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {
    backgroundColor: colors.dangerDark,
    borderRadius: radii.card,
    gap: spacing.medium,
    overflow: 'hidden',
    padding: spacing.large,
  },
});
