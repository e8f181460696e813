import type { ReactElement } from 'react';

import MicIcon from 'lucide-react-native/icons/mic';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useLongPressGesture } from 'react-native-gesture-handler';

import { colors, radii, tintColor } from '@/assets/theme';
import { GradientFill } from '@/components/atoms/GradientFill';
import { useAccount, useAccountState } from '@/hooks/account/contexts';

const RING_WIDTH_RATIO = 0.09;
/** A thumb that slides while its owner walks keeps the transmission open. */
const MAX_SLIDE_DISTANCE = 1000;

interface Props {
  diameter: number;
  /** False until the microphone permission is granted. */
  isEnabled: boolean;
}

export function TalkButton({ diameter, isEnabled }: Props): ReactElement {
  const { talk } = useAccount();
  const status = useAccountState((state) => state.talk.transmission.status);
  const isChannelFree = useAccountState(
    (state) => state.talk.connection === 'connected' && !state.talk.speaker,
  );
  const isHeld = status === 'live' || status === 'requesting';
  const isAvailable = isEnabled && isChannelFree;
  const padding = diameter * RING_WIDTH_RATIO;

  const gesture = useLongPressGesture({
    enabled: isEnabled,
    maxDistance: MAX_SLIDE_DISTANCE,
    minDuration: 0,
    onBegin: () => talk.startTransmission(),
    onFinalize: () => talk.stopTransmission(),
    runOnJS: true,
    shouldCancelWhenOutside: false,
  });

  function toggleTransmission(): void {
    if (isHeld) {
      talk.stopTransmission();
    } else if (isEnabled) {
      talk.startTransmission();
    }
  }

  return (
    <View style={[styles.ring, { padding }, status === 'live' && styles.outerRing]}>
      <View style={[styles.ring, { padding }, isHeld ? styles.heldRing : styles.restingRing]}>
        <GestureDetector gesture={gesture}>
          <View
            accessibilityActions={[
              { label: isHeld ? 'Stop talking' : 'Start talking', name: 'activate' },
            ]}
            accessibilityHint="Double tap to start talking, and again to stop"
            accessible
            aria-disabled={!isEnabled}
            aria-label="Hold to talk"
            onAccessibilityAction={toggleTransmission}
            onAccessibilityTap={toggleTransmission}
            role="button"
            style={[styles.button, { height: diameter, width: diameter }]}
          >
            {isAvailable && <GradientFill from="accentLight" to="accentDark" />}
            <MicIcon
              color={isAvailable ? colors.white : colors.textSecondary}
              size={diameter * 0.36}
              strokeWidth={1.8}
            />
          </View>
        </GestureDetector>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    backgroundColor: colors.surfaceRaised,
    borderRadius: radii.round,
    justifyContent: 'center',
    overflow: 'hidden',
  },
  heldRing: { backgroundColor: tintColor('accentLight', 0.3) },
  outerRing: { backgroundColor: tintColor('accentLight', 0.1) },
  restingRing: { backgroundColor: tintColor('accentLight', 0.08) },
  ring: { borderRadius: radii.round },
});
