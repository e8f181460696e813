import type { ReactElement } from 'react';
import type { GuardShift } from '@/store/shift';

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { CompletionRing } from '@/components/atoms/CompletionRing';
import { Surface } from '@/components/atoms/Surface';
import { ConfirmSheet } from '@/components/organisms/ConfirmSheet';
import { useAccount } from '@/hooks/account/contexts';
import { useCurrentTime } from '@/hooks/account/useCurrentTime';
import { useCheckpointsQuery } from '@/hooks/checkpoints';
import { useIsShortWindow } from '@/hooks/layout/useIsShortWindow';
import { usePatrolProgress, useRoundProgress } from '@/hooks/shift';
import { preventLineBreaks } from '@/utils/textFormats';
import { formatDuration, formatTime } from '@/utils/timeFormats';

import { RoundLine } from './RoundLine';

interface Props {
  shift: GuardShift;
  timezone: string | undefined;
}

export function OnShiftCard({ shift, timezone }: Props): ReactElement {
  const { shifts } = useAccount();
  const now = useCurrentTime(15_000);
  const { lastStop, scannedCount, stops } = usePatrolProgress(shift.siteId, shift);
  const roundProgress = useRoundProgress(shift.siteId, shift);
  const { nextStop, round } = roundProgress;
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  const hasCheckpointList = useCheckpointsQuery(shift.siteId).data !== undefined;
  const ringSize = useIsShortWindow() ? 96 : 108;

  function describeNextStop(): string {
    if (!hasCheckpointList) {
      return 'Not loaded yet';
    }
    if (stops.length === 0) {
      return 'No checkpoints';
    }
    return nextStop?.checkpoint.name ?? (round ? 'Round complete' : 'All checked');
  }

  return (
    <Surface style={styles.card}>
      <View style={styles.header}>
        <View style={styles.dot} />
        <AppText color="success" style={styles.duration} variant="bodyStrong">
          On shift, {preventLineBreaks(formatDuration(now - Date.parse(shift.startedAt)))}
        </AppText>
        <Button
          label="End shift"
          onPress={() => setIsConfirmingEnd(true)}
          style={styles.endButton}
          variant="link"
        />
      </View>
      <View style={styles.progress}>
        <CompletionRing
          caption="checked"
          count={scannedCount}
          size={ringSize}
          total={stops.length}
        />
        <View style={styles.facts}>
          <AppText color="textSecondary" variant="overline">
            Next
          </AppText>
          <AppText numberOfLines={2} variant="heading">
            {describeNextStop()}
          </AppText>
          <AppText color="textSecondary" style={styles.secondLabel} variant="overline">
            Last scan
          </AppText>
          {lastStop?.lastScan ? (
            <View style={styles.lastScan}>
              <AppText numberOfLines={2} style={styles.lastScanName}>
                {lastStop.checkpoint.name},
              </AppText>
              <AppText>{formatTime(lastStop.lastScan.scannedAt, timezone)}</AppText>
            </View>
          ) : (
            <AppText>None yet</AppText>
          )}
        </View>
      </View>
      {round && stops.length > 0 && (
        <RoundLine progress={roundProgress} round={round} timezone={timezone} />
      )}
      <ConfirmSheet
        cancelLabel="Stay on shift"
        confirmLabel="End shift now"
        isVisible={isConfirmingEnd}
        message={`You have checked ${scannedCount} of ${stops.length}. Your location stops being shared.`}
        onCancel={() => setIsConfirmingEnd(false)}
        onConfirm={() => shifts.endShift()}
        title="End your shift?"
      />
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.tiny, paddingTop: spacing.tiny },
  dot: { backgroundColor: colors.success, borderRadius: radii.round, height: 8, width: 8 },
  duration: { flex: 1, paddingVertical: spacing.small },
  endButton: { marginRight: -spacing.medium },
  facts: { flex: 1, gap: 2 },
  header: { alignItems: 'center', flexDirection: 'row', gap: spacing.small },
  lastScan: { columnGap: spacing.tiny, flexDirection: 'row', flexWrap: 'wrap' },
  lastScanName: { flexShrink: 1 },
  progress: { alignItems: 'center', flexDirection: 'row', gap: spacing.large },
  secondLabel: { marginTop: spacing.small },
});
