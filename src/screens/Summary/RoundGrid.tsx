import type { ReactElement } from 'react';
import type { Schemas } from '@/data/types';

import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, tintColor } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { formatTime } from '@/utils/timeFormats';

import { RESULT_MARKS } from './roundResults';

interface Props {
  /** One for each of `rounds`. */
  results: Schemas['RoundResult'][];
  rounds: Schemas['SummaryRound'][];
  timezone: string;
}

/** One checkpoint's result in every round, shift by shift. Each cell shows its round's due time. */
export function RoundGrid({ results, rounds, timezone }: Props): ReactElement {
  const cells = rounds.map((round, index) => ({
    ...round,
    ...RESULT_MARKS[results[index] ?? 'not_required'],
    dueTime: formatTime(round.dueAt, timezone),
  }));
  const guardNamesByShiftId = new Map(rounds.map(({ guardName, shiftId }) => [shiftId, guardName]));

  return (
    <>
      {[...guardNamesByShiftId].map(([shiftId, guardName]) => (
        <View key={shiftId} style={styles.shift}>
          <View>
            <AppText variant="bodyStrong">{guardName}</AppText>
            <AppText color="textSecondary" variant="caption">
              Rounds, by due time
            </AppText>
          </View>
          <View style={styles.grid}>
            {cells
              .filter((cell) => cell.shiftId === shiftId)
              .map(({ color, dueTime, icon: Icon, label, number }) => (
                <View
                  accessible
                  aria-label={`Round ${number}, due ${dueTime}, ${label}`}
                  key={number}
                  role="img"
                  style={[styles.cell, { backgroundColor: tintColor(color) }]}
                >
                  <Icon color={colors[color]} size={16} strokeWidth={2.5} />
                  <AppText color={color} variant="label">
                    {dueTime}
                  </AppText>
                </View>
              ))}
          </View>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', borderRadius: radii.input, minWidth: 52, padding: 6 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.tiny },
  shift: { gap: spacing.small },
});
