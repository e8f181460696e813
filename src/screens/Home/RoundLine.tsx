import type { ReactElement } from 'react';
import type { PatrolProgress } from '@/utils/patrolProgress';
import type { Round } from '@/utils/rounds';

import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { CompletionBar } from '@/components/atoms/CompletionBar';
import { RoundDuePill } from '@/components/molecules/RoundDuePill';

interface Props {
  progress: PatrolProgress;
  round: Round;
  timezone: string | undefined;
}

export function RoundLine({ progress, round, timezone }: Props): ReactElement {
  const { nextStop, scannedCount, stops } = progress;
  return (
    <View style={styles.line}>
      <View style={styles.labels}>
        <AppText variant="captionStrong">
          Round {round.number}: {scannedCount} of {stops.length}
        </AppText>
        <RoundDuePill isComplete={!nextStop} round={round} timezone={timezone} />
      </View>
      <CompletionBar count={scannedCount} label="Checked this round" total={stops.length} />
    </View>
  );
}

const styles = StyleSheet.create({
  labels: {
    alignItems: 'center',
    columnGap: spacing.small,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  line: { gap: spacing.small, marginTop: spacing.small },
});
