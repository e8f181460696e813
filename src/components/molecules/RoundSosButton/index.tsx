import type { ReactElement } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { colors, radii, spacing, tintColor } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { HoldFill } from '@/components/atoms/HoldFill';
import { HoldRing } from '@/components/atoms/HoldRing';
import { Ripples } from '@/components/atoms/Ripples';
import { HoldControl } from '@/components/molecules/HoldControl';
import { useAccount } from '@/hooks/account/contexts';

const BUTTON_SIZE = 64;
const RING_WIDTH = 5;
/** Endless ripples would redraw the screen, and drain the battery, for a whole shift. */
const RIPPLE_REPEAT_COUNT = 5;

/** The thumb covers the button, so this shows above it from the first touch. */
function HoldHint({ progress }: { progress: SharedValue<number> }): ReactElement {
  const hintStyle = useAnimatedStyle(() => ({ opacity: Math.min(1, progress.get() * 30) }));
  return (
    <Animated.View aria-hidden style={[styles.hint, hintStyle]}>
      <HoldFill color={colors.danger} progress={progress} />
      <AppText color="white" isCentered variant="captionStrong">
        Hold for 2 seconds
      </AppText>
    </Animated.View>
  );
}

interface Props {
  hasRipples?: boolean;
}

export function RoundSosButton({ hasRipples }: Props): ReactElement {
  const { sos } = useAccount();
  return (
    <HoldControl
      actionLabel="Send SOS"
      label="SOS"
      onComplete={() => sos.raiseSos()}
      style={styles.button}
    >
      {(progress) => (
        <>
          {hasRipples && <Ripples color="danger" repeatCount={RIPPLE_REPEAT_COUNT} />}
          <HoldRing
            progress={progress}
            size={BUTTON_SIZE + 2 * RING_WIDTH}
            strokeWidth={RING_WIDTH}
            trackColor={tintColor('danger', 0.3)}
          />
          <View style={styles.face}>
            <AppText allowFontScaling={false} color="white" style={styles.label} variant="heading">
              SOS
            </AppText>
          </View>
          <HoldHint progress={progress} />
        </>
      )}
    </HoldControl>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    height: BUTTON_SIZE,
    justifyContent: 'center',
    width: BUTTON_SIZE,
  },
  face: {
    alignItems: 'center',
    backgroundColor: colors.danger,
    borderRadius: radii.round,
    inset: 0,
    justifyContent: 'center',
    position: 'absolute',
  },
  hint: {
    backgroundColor: colors.dangerDeep,
    borderRadius: radii.input,
    bottom: BUTTON_SIZE + spacing.section,
    overflow: 'hidden',
    padding: spacing.medium,
    pointerEvents: 'none',
    position: 'absolute',
    right: 0,
    width: 176,
  },
  label: { letterSpacing: 0.5 },
});
