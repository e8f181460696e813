import type { ReactElement } from 'react';
import type { ColorName } from '@/assets/theme';

import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { colors, radii } from '@/assets/theme';

/** A waveform that does not depend on the audio. */
function buildStaticLevels(barCount: number): number[] {
  return Array.from({ length: barCount }, (_, index) => 0.2 + 0.5 * Math.abs(Math.sin(index)));
}

interface Props {
  /** Also the gap between bars, and the height of a silent one. */
  barWidth: number;
  color: ColorName;
  height: number;
  /** Audio levels from 0 to 1, one for each bar. */
  levels: number[];
}

/** With reduced motion, the bars ignore the values of `levels` and do not move. */
export function LevelBars({ barWidth, color, height, levels }: Props): ReactElement {
  const isMotionReduced = useReducedMotion();
  const shownLevels = isMotionReduced ? buildStaticLevels(levels.length) : levels;
  const barStyle = { backgroundColor: colors[color], borderRadius: radii.round, width: barWidth };

  return (
    <View aria-hidden style={[styles.bars, { gap: barWidth, height }]} testID="level-meter">
      {shownLevels.map((level, index) => (
        <View key={index} style={[barStyle, { height: Math.max(barWidth, level * height) }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { alignItems: 'center', flexDirection: 'row', justifyContent: 'center' },
});
