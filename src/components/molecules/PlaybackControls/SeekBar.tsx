import type { ReactElement } from 'react';

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes } from '@/assets/theme';
import { formatStopwatch } from '@/utils/timeFormats';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ACCESSIBILITY_STEP_S = 5;
const THUMB_SIZE = 12;

interface Props {
  durationS: number;
  label: string;
  onSeek: (positionS: number) => void;
  positionS: number;
}

export function SeekBar({ durationS, label, onSeek, positionS }: Props): ReactElement {
  const [width, setWidth] = useState(1);
  const percent = durationS > 0 ? Math.min(100, (100 * positionS) / durationS) : 0;

  function seekWithinFile(targetS: number): void {
    onSeek(Math.max(0, Math.min(durationS, targetS)));
  }

  return (
    <View
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      // iOS does not make role="slider" adjustable.
      accessibilityRole="adjustable"
      accessible
      aria-label={label}
      aria-valuemax={Math.round(durationS)}
      aria-valuemin={0}
      aria-valuenow={Math.floor(positionS)}
      aria-valuetext={formatStopwatch(positionS * 1000)}
      onAccessibilityAction={({ nativeEvent }) => {
        const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
        seekWithinFile(positionS + direction * ACCESSIBILITY_STEP_S);
      }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onResponderRelease={({ nativeEvent }) =>
        seekWithinFile((durationS * nativeEvent.locationX) / width)
      }
      onStartShouldSetResponder={() => true}
      style={styles.touchArea}
    >
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
        <View style={styles.thumb} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { backgroundColor: colors.accentText, borderRadius: radii.round, height: '100%' },
  thumb: {
    backgroundColor: colors.accentText,
    borderRadius: radii.round,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    width: THUMB_SIZE,
  },
  touchArea: { flex: 1, height: sizes.touchTarget, justifyContent: 'center' },
  track: {
    alignItems: 'center',
    backgroundColor: colors.border,
    borderRadius: radii.round,
    flexDirection: 'row',
    height: 4,
    // locationX is relative to the touched view, which must be the touch area.
    pointerEvents: 'none',
  },
});
