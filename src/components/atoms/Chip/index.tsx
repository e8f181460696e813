import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Touchable } from '@/components/atoms/Touchable';

interface Props {
  /** Drawn after the label, such as the chevron of a chip that opens a picker. */
  icon?: LucideIcon;
  isSelected?: boolean;
  label: string;
  onPress: () => void;
  role?: 'button' | 'checkbox' | 'radio';
}

export function Chip({
  icon: Icon,
  isSelected = false,
  label,
  onPress,
  role = 'button',
}: Props): ReactElement {
  const color = isSelected ? 'white' : 'textSecondary';
  return (
    <Touchable
      aria-checked={role === 'button' ? undefined : isSelected}
      hitSlop={2}
      onPress={() => onPress()}
      role={role}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      <AppText color={color} numberOfLines={1} style={styles.label} variant="captionStrong">
        {label}
      </AppText>
      {Icon && <Icon color={colors[color]} size={16} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    borderColor: colors.border,
    borderRadius: radii.round,
    borderWidth: 1,
    flexDirection: 'row',
    flexShrink: 1,
    gap: spacing.tiny,
    minHeight: 44,
    paddingHorizontal: 14,
  },
  label: { flexShrink: 1 },
  selectedChip: { backgroundColor: colors.accent, borderColor: colors.accent },
});
