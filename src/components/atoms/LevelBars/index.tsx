import type { ReactElement } from 'react';
import type { ColorName } from '@/assets/theme';

import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/assets/theme';

interface Props {
  /** Also the gap between bars, and the height of a silent one. */
  barWidth: number;
  color: ColorName;
  height: number;
  /** Audio levels from 0 to 1, one for each bar. */
  levels: number[];
}

export function LevelBars({ barWidth, color, height, levels }: Props): ReactElement {
  const barStyle = { backgroundColor: colors[color], borderRadius: radii.round, width: barWidth };

  return (
    <View aria-hidden style={[styles.bars, { gap: barWidth, height }]} testID="level-meter">
      {levels.map((level, index) => (
        <View key={index} style={[barStyle, { height: Math.max(barWidth, level * height) }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { alignItems: 'center', flexDirection: 'row', justifyContent: 'center' },
});
