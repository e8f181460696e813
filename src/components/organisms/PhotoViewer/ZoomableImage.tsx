import type { ReactElement } from 'react';

import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE = 5;

interface Props {
  label: string;
  uri: string;
}

/** Fills the window. A pinch or a double tap zooms, and a drag pans. */
export function ZoomableImage({ label, uri }: Props): ReactElement {
  const { height, width } = useWindowDimensions();
  const scale = useSharedValue(1);
  // As a fraction of the overflow, from -1 to 1, so that zooming out also centers the image.
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) => {
      'worklet';
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    },
  });
  const pan = usePanGesture({
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const overflow = (scale.get() - 1) / 2;
      if (overflow > 0) {
        offsetX.set(clamp(offsetX.get() + changeX / (overflow * width), -1, 1));
        offsetY.set(clamp(offsetY.get() + changeY / (overflow * height), -1, 1));
      }
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: () => {
      'worklet';
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const zoomStyle = useAnimatedStyle(() => {
    const overflow = (scale.get() - 1) / 2;
    return {
      transform: [
        { translateX: offsetX.get() * overflow * width },
        { translateY: offsetY.get() * overflow * height },
        { scale: scale.get() },
      ],
    };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.fill}>
        <Animated.Image
          accessibilityLabel={label}
          accessible
          resizeMode="contain"
          source={{ uri }}
          style={[styles.fill, zoomStyle]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
