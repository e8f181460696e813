import type { ReactElement } from 'react';
import type { ColorName } from '@/assets/theme';

import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';

import { colors } from '@/assets/theme';

interface Props {
  from: ColorName;
  to: ColorName;
}

/** Fills its parent from top left to bottom right. A rounded parent needs `overflow: 'hidden'`. */
export function GradientFill({ from, to }: Props): ReactElement {
  const gradientId = useId().replace(/\W/g, '');
  return (
    <View style={styles.fill}>
      <Svg height="100%" preserveAspectRatio="none" viewBox="0 0 1 1" width="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" x2="1" y1="0" y2="1">
            <Stop offset="0" stopColor={colors[from]} />
            <Stop offset="1" stopColor={colors[to]} />
          </LinearGradient>
        </Defs>
        <Rect fill={`url(#${gradientId})`} height="1" width="1" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { inset: 0, pointerEvents: 'none', position: 'absolute', zIndex: -1 },
});
