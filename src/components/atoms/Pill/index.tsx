import type { ReactElement } from 'react';
import type { Tone } from '@/assets/theme';

import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, tintColor } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';

interface Props {
  hasDot?: boolean;
  label: string;
  tone?: Tone;
}

export function Pill({ hasDot, label, tone = 'textSecondary' }: Props): ReactElement {
  return (
    <View style={[styles.pill, { backgroundColor: tintColor(tone) }]}>
      {hasDot && <View style={[styles.dot, { backgroundColor: colors[tone] }]} />}
      <AppText color={tone} numberOfLines={1} style={styles.label} variant="label">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  dot: { borderRadius: radii.round, height: 8, width: 8 },
  label: { flexShrink: 1 },
  pill: {
    alignItems: 'center',
    borderRadius: radii.round,
    flexDirection: 'row',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.tiny,
  },
});
