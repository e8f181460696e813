import type { ReactElement } from 'react';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';

import { Pressable, StyleSheet } from 'react-native';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A Pressable that dims when pressed or disabled. Its role is `button` unless given. */
export function Touchable({ disabled, style, ...props }: Props): ReactElement {
  return (
    <Pressable
      disabled={disabled}
      role="button"
      {...props}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.45 },
  pressed: { opacity: 0.7 },
});
