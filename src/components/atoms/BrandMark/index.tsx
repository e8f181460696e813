import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { colors } from '@/assets/theme';
import { GradientFill } from '@/components/atoms/GradientFill';

const SHIELD_PATH =
  'M36 15c4 3.5 9.5 5.5 15 5.5V37c0 10-6.5 16-15 19.5C27.5 53 21 47 21 37V20.5c5.5 0 11-2 15-5.5Z';
const CRESCENT_PATH = 'M35 28a8 8 0 1 0 9 9 6.5 6.5 0 0 1-9-9Z';

interface Props {
  size?: number;
}

export function BrandMark({ size = 72 }: Props): ReactElement {
  return (
    <View
      aria-hidden
      style={[styles.mark, { borderRadius: size * 0.28, height: size, width: size }]}
    >
      <GradientFill from="accentLight" to="accentDark" />
      <Svg height={size} viewBox="0 0 72 72" width={size}>
        <Path
          d={SHIELD_PATH}
          fill="none"
          stroke={colors.white}
          strokeLinejoin="round"
          strokeWidth={3.5}
        />
        <Path d={CRESCENT_PATH} fill={colors.white} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { overflow: 'hidden' },
});
