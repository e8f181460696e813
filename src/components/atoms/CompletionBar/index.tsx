import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/assets/theme';

interface Props {
  count: number;
  label: string;
  total: number;
}

export function CompletionBar({ count, label, total }: Props): ReactElement {
  const percent = total > 0 ? (100 * count) / total : 0;
  return (
    <View
      accessible
      aria-label={label}
      aria-valuemax={total}
      aria-valuemin={0}
      aria-valuenow={count}
      role="progressbar"
      style={styles.track}
    >
      <View
        style={[styles.fill, percent === 100 && styles.completeFill, { width: `${percent}%` }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  completeFill: { backgroundColor: colors.success },
  fill: { backgroundColor: colors.accentText, height: '100%' },
  track: {
    backgroundColor: colors.border,
    borderRadius: radii.round,
    height: 8,
    overflow: 'hidden',
  },
});
