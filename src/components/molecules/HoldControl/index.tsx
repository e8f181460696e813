import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { View } from 'react-native';
import { GestureDetector, useLongPressGesture } from 'react-native-gesture-handler';
import { Easing, ReduceMotion, useSharedValue, withTiming } from 'react-native-reanimated';

import { useAdapters } from '@/hooks/account/contexts';

const HOLD_DURATION_MS = 2000;
/** The thumb of someone who is running slides. */
const MAX_SLIDE_DISTANCE = 80;
// The progress is information, so it also runs with reduced motion.
const FILL_TIMING = {
  duration: HOLD_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

interface Props {
  /** What a screen reader calls the action, which needs no hold. */
  actionLabel: string;
  /** `progress` runs from 0 to 1 during the hold. */
  children: (progress: SharedValue<number>) => ReactNode;
  label: string;
  onComplete: () => void;
  style: StyleProp<ViewStyle>;
}

/** A button that acts after a 2-second hold, and vibrates at the hold's start and finish. */
export function HoldControl({
  actionLabel,
  children,
  label,
  onComplete,
  style,
}: Props): ReactElement {
  const { device } = useAdapters();
  const progress = useSharedValue(0);

  function completeHold(): void {
    onComplete();
    device.vibrate('warning');
  }

  const gesture = useLongPressGesture({
    maxDistance: MAX_SLIDE_DISTANCE,
    minDuration: HOLD_DURATION_MS,
    onActivate: () => completeHold(),
    onBegin() {
      device.vibrate('impact');
      progress.set(0);
      progress.set(withTiming(1, FILL_TIMING));
    },
    onFinalize: () => progress.set(withTiming(0)),
    runOnJS: true,
    shouldCancelWhenOutside: false,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessibilityActions={[{ label: actionLabel, name: 'activate' }]}
        accessible
        aria-label={label}
        onAccessibilityAction={completeHold}
        onAccessibilityTap={completeHold}
        role="button"
        style={style}
      >
        {children(progress)}
      </View>
    </GestureDetector>
  );
}
