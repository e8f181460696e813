import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { ColorName } from '@/assets/theme';

import { StyleSheet } from 'react-native';

import { colors, radii, sizes } from '@/assets/theme';
import { Touchable } from '@/components/atoms/Touchable';

interface Props {
  backgroundColor?: string;
  color?: ColorName;
  icon: LucideIcon;
  isDisabled?: boolean;
  label: string;
  onPress: () => void;
}

export function IconButton({
  backgroundColor,
  color = 'text',
  icon: Icon,
  isDisabled,
  label,
  onPress,
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor }]}
    >
      <Icon color={colors[color]} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radii.round,
    height: sizes.touchTarget,
    justifyContent: 'center',
    width: sizes.touchTarget,
  },
});
