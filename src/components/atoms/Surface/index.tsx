import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/assets/theme';

interface Props {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The navy card. */
export function Surface({ children, style }: Props): ReactElement {
  return <View style={[styles.surface, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  surface: {
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    gap: spacing.medium,
    padding: spacing.large,
  },
});
