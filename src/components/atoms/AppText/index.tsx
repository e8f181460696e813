import type { ReactElement } from 'react';
import type { TextProps } from 'react-native';
import type { ColorName, TextVariant } from '@/assets/theme';

import { StyleSheet, Text } from 'react-native';

import { colors, textVariants } from '@/assets/theme';

interface Props extends TextProps {
  color?: ColorName;
  isCentered?: boolean;
  variant?: TextVariant;
}

export function AppText({
  color = 'text',
  isCentered,
  style,
  variant = 'body',
  ...props
}: Props): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={1.6}
      {...props}
      style={[
        styles.text,
        textVariants[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  text: { fontVariant: ['tabular-nums'] },
});
