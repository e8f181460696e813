import type { ReactElement } from 'react';
import type { ColorName } from '@/assets/theme';

import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, radii } from '@/assets/theme';

const PERIOD_MS = 1800;
const MAX_GROWTH = 0.6;
const START_OPACITY = 0.45;

interface Props {
  color: ColorName;
  /** By default the ripples never end. */
  repeatCount?: number;
}

function Ripple({ color, delayMs, repeatCount = -1 }: Props & { delayMs: number }): ReactElement {
  const phase = useSharedValue(0);
  useEffect(() => {
    const growth = withTiming(1, { duration: PERIOD_MS, easing: Easing.out(Easing.quad) });
    phase.set(withDelay(delayMs, withRepeat(growth, repeatCount)));
  }, [delayMs, phase, repeatCount]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: START_OPACITY * (1 - phase.get()),
    transform: [{ scale: 1 + MAX_GROWTH * phase.get() }],
  }));
  return (
    <Animated.View style={[styles.ripple, { backgroundColor: colors[color] }, animatedStyle]} />
  );
}

/** Circles that spread from a round parent. With reduced motion, Reanimated skips them. */
export function Ripples(props: Props): ReactElement {
  return (
    <>
      <Ripple {...props} delayMs={0} />
      <Ripple {...props} delayMs={PERIOD_MS / 2} />
    </>
  );
}

const styles = StyleSheet.create({
  ripple: { borderRadius: radii.round, inset: 0, pointerEvents: 'none', position: 'absolute' },
});
