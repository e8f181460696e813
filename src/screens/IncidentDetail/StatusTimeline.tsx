import type { ReactElement } from 'react';
import type { Incident } from '@/data/incidents';

import CircleIcon from 'lucide-react-native/icons/circle';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import CircleDotIcon from 'lucide-react-native/icons/circle-dot';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Surface } from '@/components/atoms/Surface';
import { STATUS_APPEARANCE } from '@/utils/incidentLabels';
import { formatDateTime } from '@/utils/timeFormats';

const STATUSES = ['submitted', 'under_review', 'closed'] as const;

const MARKERS = {
  done: { color: colors.success, Icon: CircleCheckIcon },
  inProgress: { color: colors.warning, Icon: CircleDotIcon },
  upcoming: { color: colors.textSecondary, Icon: CircleIcon },
};

interface Props {
  incident: Incident;
}

export function StatusTimeline({ incident }: Props): ReactElement {
  return (
    <Surface>
      {STATUSES.map((status) => (
        <TimelineStep incident={incident} key={status} status={status} />
      ))}
    </Surface>
  );
}

function TimelineStep({ incident, status }: Props & { status: Incident['status'] }): ReactElement {
  const entry = incident.timeline.find((candidate) => candidate.status === status);
  const isInProgress = status === 'under_review' && incident.status === status;
  const reachedMarker = isInProgress ? MARKERS.inProgress : MARKERS.done;
  const { color, Icon } = entry ? reachedMarker : MARKERS.upcoming;
  return (
    <View accessible style={styles.step}>
      <Icon color={color} size={21} />
      <View style={styles.texts}>
        <AppText color={entry ? 'text' : 'textSecondary'} variant="bodyStrong">
          {STATUS_APPEARANCE[status].label}
        </AppText>
        <AppText color="textSecondary" variant="caption">
          {entry
            ? `${entry.actorName}, ${formatDateTime(entry.changedAt, incident.timezone)}`
            : 'Not yet'}
        </AppText>
        {Boolean(entry?.note) && <AppText style={styles.note}>{entry?.note}</AppText>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: spacing.tiny },
  step: { flexDirection: 'row', gap: spacing.medium },
  texts: { flex: 1, gap: 2 },
});
