import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing, tintColor } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Touchable } from '@/components/atoms/Touchable';

const VARIANTS = {
  danger: {
    backgroundColor: tintColor('dangerText'),
    color: 'dangerText',
    minHeight: sizes.primaryButton,
  },
  link: { backgroundColor: 'transparent', color: 'accentText', minHeight: sizes.touchTarget },
  // The two onDanger variants sit on a red SOS surface.
  onDangerPrimary: {
    backgroundColor: colors.white,
    color: 'dangerDark',
    minHeight: sizes.touchTarget,
  },
  onDangerSecondary: {
    backgroundColor: tintColor('black', 0.25),
    color: 'white',
    minHeight: sizes.touchTarget,
  },
  primary: { backgroundColor: colors.accent, color: 'white', minHeight: sizes.primaryButton },
  secondary: {
    backgroundColor: colors.surfaceRaised,
    color: 'text',
    minHeight: sizes.primaryButton,
  },
} as const;

interface Props {
  icon?: LucideIcon;
  isBusy?: boolean;
  isDisabled?: boolean;
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  variant?: keyof typeof VARIANTS;
}

export function Button({
  icon: Icon,
  isBusy,
  isDisabled,
  label,
  onPress,
  style,
  variant = 'primary',
}: Props): ReactElement {
  const { color, ...variantStyle } = VARIANTS[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      aria-label={label}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, variantStyle, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {Icon && !isBusy && <Icon color={colors[color]} size={20} />}
      <AppText
        color={color}
        isCentered
        style={styles.label}
        variant={variant === 'primary' ? 'heading' : 'bodyStrong'}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radii.card,
    flexDirection: 'row',
    gap: spacing.small,
    justifyContent: 'center',
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.tiny,
  },
  label: { flexShrink: 1 },
});
