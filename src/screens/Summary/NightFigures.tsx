import type { ReactElement } from 'react';
import type { NightSummary } from '@/data/summary';

import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { CompletionRing } from '@/components/atoms/CompletionRing';
import { Surface } from '@/components/atoms/Surface';

interface Counter {
  count: number;
  isEmergency?: boolean;
  label: string;
  total?: number;
}

/** Complete rounds, or scans for a night with no rounds. */
function buildPatrolCounter({ checkpoints, roundCompletion, rounds }: NightSummary): Counter {
  if (rounds.length > 0) {
    return {
      count: roundCompletion.completeCount,
      label: 'rounds',
      total: roundCompletion.totalCount,
    };
  }
  const scanCount = checkpoints.reduce((total, { scans }) => total + scans.length, 0);
  return { count: scanCount, label: scanCount === 1 ? 'scan' : 'scans' };
}

interface Props {
  summary: NightSummary;
}

export function NightFigures({ summary }: Props): ReactElement {
  const { completion, incidents, sosAlerts } = summary;
  const counters: Counter[] = [
    buildPatrolCounter(summary),
    { count: incidents.length, label: incidents.length === 1 ? 'incident' : 'incidents' },
    { count: sosAlerts.length, isEmergency: sosAlerts.length > 0, label: 'SOS' },
  ];

  return (
    <Surface style={styles.card}>
      <CompletionRing
        caption="checked"
        color={completion.scannedCount > 0 ? 'success' : 'border'}
        count={completion.scannedCount}
        size={92}
        total={completion.totalCount}
      />
      <View style={styles.counters}>
        {counters.map(({ count, isEmergency, label, total }) => (
          <View
            accessible
            aria-label={
              total === undefined ? `${count} ${label}` : `${count} of ${total} ${label} complete`
            }
            key={label}
            role="group"
          >
            <AppText color={isEmergency ? 'dangerText' : 'text'} isCentered variant="subtitle">
              {count}
              {total !== undefined && (
                <AppText color="textSecondary" variant="label">
                  /{total}
                </AppText>
              )}
            </AppText>
            <AppText color="textSecondary" isCentered variant="caption">
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.tiny,
    paddingRight: spacing.tiny,
    paddingVertical: spacing.medium,
  },
  counters: {
    columnGap: spacing.tiny,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
  },
});
