import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { formatStopwatch } from '@/utils/timeFormats';

interface Props {
  /** Null before the recording starts. */
  elapsedMs: null | number;
  maxDurationS: number;
}

export function RecordingClock({ elapsedMs, maxDurationS }: Props): ReactElement {
  const maxDurationMs = maxDurationS * 1000;
  return (
    <View accessible role="timer" style={styles.row}>
      {elapsedMs !== null && <View style={styles.dot} />}
      <AppText variant="display">
        {formatStopwatch(Math.min(elapsedMs ?? 0, maxDurationMs))}
      </AppText>
      <AppText color="textSecondary">of {formatStopwatch(maxDurationMs)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  dot: { backgroundColor: colors.warning, borderRadius: radii.round, height: 12, width: 12 },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.small, justifyContent: 'center' },
});
