import type { ReactElement } from 'react';
import type { DimensionValue } from 'react-native';

import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, radii } from '@/assets/theme';

interface Props {
  borderRadius?: number;
  height: number;
  width?: DimensionValue;
}

export function SkeletonBlock({
  borderRadius = radii.input,
  height,
  width = '100%',
}: Props): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[styles.block, { borderRadius, height, width }, pulseStyle]} />;
}

const styles = StyleSheet.create({
  block: { backgroundColor: colors.surfaceRaised },
});
