import type { ReactElement, ReactNode } from 'react';

import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { spacing } from '@/assets/theme';
import { BottomOverlapContext } from '@/components/templates/scrollBottomPadding';

const ENTRANCE_DURATION_MS = 250;

interface Props {
  /** The height at the bottom that something floats over. */
  bottomOverlap: number;
  children: ReactNode;
}

/** The area between a screen's header and footer. It fades and rises in, unless motion is reduced. */
export function ScreenBody({ bottomOverlap, children }: Props): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: ENTRANCE_DURATION_MS }));
  }, [progress]);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * spacing.small }],
  }));

  return (
    <Animated.View style={[styles.body, entranceStyle]}>
      <BottomOverlapContext value={bottomOverlap}>{children}</BottomOverlapContext>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
});
