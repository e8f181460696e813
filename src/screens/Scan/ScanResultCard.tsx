import type { ReactElement } from 'react';
import type { CurrentRoundProgress } from '@/hooks/shift';
import type { ScanOutcome } from '@/services/shift/ScanService';
import type { GuardShift } from '@/store/shift';

import { StackActions, useNavigation } from '@react-navigation/native';
import CheckIcon from 'lucide-react-native/icons/check';
import ClockIcon from 'lucide-react-native/icons/clock';
import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import XIcon from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { Surface } from '@/components/atoms/Surface';
import { useVoiceOverAnnouncement } from '@/hooks/accessibility/useVoiceOverAnnouncement';
import { useRoundProgress } from '@/hooks/shift';
import { useSite } from '@/hooks/sites';
import { preventLineBreaks } from '@/utils/textFormats';
import { formatTime } from '@/utils/timeFormats';

export const OUTCOME_COLORS = {
  duplicate: 'warning',
  logged: 'success',
  unknown: 'dangerText',
  unverified: 'warning',
} as const;
const OUTCOME_ICONS = {
  duplicate: ClockIcon,
  logged: CheckIcon,
  unknown: XIcon,
  unverified: CloudOffIcon,
};
const OUTCOME_LABELS = {
  duplicate: 'Repeated',
  logged: 'Logged',
  unknown: 'Not logged',
  unverified: 'Not logged',
};

function describeOutcome(
  outcome: ScanOutcome,
  { round, scannedCount, stops }: CurrentRoundProgress,
  timezone?: string,
): { detail: string; title: string } {
  if (outcome.kind === 'unknown') {
    return {
      detail: 'Check the label. If it is the right one, tell your admin.',
      title: 'Not a checkpoint of this site',
    };
  }
  if (outcome.kind === 'unverified') {
    return {
      detail: 'Not logged. This label may be new. Scan it again when you have a signal.',
      title: "Can't be checked without a signal",
    };
  }
  const { name } = outcome.checkpoint;
  const time = formatTime(outcome.scannedAt, timezone);
  if (outcome.kind === 'duplicate') {
    const isFromPreviousRound = round && Date.parse(outcome.scannedAt) < round.startsAt;
    const advice = isFromPreviousRound
      ? ` Scan it again in 2 minutes for round ${round.number}.`
      : '';
    return { detail: `You scanned ${name} at ${time}.${advice}`, title: 'Already logged' };
  }
  const scope = round ? `in round ${round.number}` : 'checked';
  const completion = preventLineBreaks(`${scannedCount}/${stops.length} ${scope}`);
  return { detail: `Logged at ${time}. ${completion}.`, title: name };
}

interface Props {
  outcome: ScanOutcome;
  shift: GuardShift;
}

export function ScanResultCard({ outcome, shift }: Props): ReactElement {
  const navigation = useNavigation();
  const progress = useRoundProgress(shift.siteId, shift);
  const { detail, title } = describeOutcome(outcome, progress, useSite(shift.siteId)?.timezone);
  const Icon = OUTCOME_ICONS[outcome.kind];
  const instructions = outcome.kind === 'logged' ? outcome.checkpoint.instructions : null;
  useVoiceOverAnnouncement(`${title}. ${detail}`);

  return (
    <Surface style={styles.card}>
      <View aria-live="assertive" style={styles.result}>
        <View
          accessible
          aria-label={OUTCOME_LABELS[outcome.kind]}
          role="img"
          style={[styles.badge, { backgroundColor: colors[OUTCOME_COLORS[outcome.kind]] }]}
        >
          <Icon color={colors.background} size={34} strokeWidth={2.5} />
        </View>
        <AppText isCentered numberOfLines={2} role="heading" variant="title">
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {detail}
        </AppText>
        {Boolean(instructions) && (
          <AppText color="warning" isCentered numberOfLines={4} variant="captionStrong">
            {instructions}
          </AppText>
        )}
        {progress.nextStop && (
          <AppText color="textSecondary" isCentered numberOfLines={1} variant="caption">
            Next: {progress.nextStop.checkpoint.name}
          </AppText>
        )}
      </View>
      <View style={styles.actions}>
        {'checkpoint' in outcome && (
          <Button
            label="Report issue"
            onPress={() =>
              navigation.dispatch(
                StackActions.replace('IncidentForm', { checkpointName: outcome.checkpoint.name }),
              )
            }
            style={styles.reportButton}
            variant="secondary"
          />
        )}
        <Button label="Done" onPress={navigation.goBack} style={styles.doneButton} />
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  badge: {
    alignItems: 'center',
    borderRadius: radii.round,
    height: 64,
    justifyContent: 'center',
    width: 64,
  },
  card: { borderRadius: radii.sheet, gap: spacing.large, paddingTop: spacing.gutter },
  // Each button starts at its label's width, so that no label wraps. Done takes most of the rest.
  doneButton: { flexGrow: 4 },
  reportButton: { flexGrow: 1 },
  result: { alignItems: 'center', gap: 6 },
});
