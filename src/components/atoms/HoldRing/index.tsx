import type { ReactElement } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Circle, Svg } from 'react-native-svg';

import { colors } from '@/assets/theme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface Props {
  progress: SharedValue<number>;
  size: number;
  strokeWidth: number;
  trackColor: string;
}

/** Fills clockwise with a hold's progress. Its parent centers it. */
export function HoldRing({ progress, size, strokeWidth, trackColor }: Props): ReactElement {
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - progress.get()),
  }));
  const circle = { cx: size / 2, cy: size / 2, fill: 'none', r: radius, strokeWidth };
  return (
    <View style={styles.ring}>
      <Svg height={size} width={size}>
        <Circle {...circle} stroke={trackColor} />
        <AnimatedCircle
          {...circle}
          animatedProps={arcProps}
          stroke={colors.white}
          strokeDasharray={[circumference, circumference]}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { pointerEvents: 'none', position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
