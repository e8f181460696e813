import type { ReactElement } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

interface Props {
  color: string;
  progress: SharedValue<number>;
}

/** Fills its parent from the left with a hold's progress. The parent needs `overflow: 'hidden'`. */
export function HoldFill({ color, progress }: Props): ReactElement {
  const widthStyle = useAnimatedStyle(() => ({ width: `${progress.get() * 100}%` }));
  return <Animated.View style={[styles.fill, { backgroundColor: color }, widthStyle]} />;
}

const styles = StyleSheet.create({
  fill: { bottom: 0, left: 0, position: 'absolute', top: 0, zIndex: -1 },
});
