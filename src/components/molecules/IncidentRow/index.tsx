import type { ReactElement } from 'react';
import type { IncidentListItem } from '@/data/incidents';

import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { IconTile } from '@/components/atoms/IconTile';
import { Pill } from '@/components/atoms/Pill';
import { Touchable } from '@/components/atoms/Touchable';
import {
  CATEGORY_APPEARANCE,
  SEVERITY_APPEARANCE,
  STATUS_APPEARANCE,
} from '@/utils/incidentLabels';
import { formatDateTime } from '@/utils/timeFormats';

interface Props {
  incident: IncidentListItem;
  /** Names the site in place of the guard, for a list of several sites. */
  showsSite?: boolean;
}

/** Opens the incident. Its pills go under the text, which leaves a long title the full width. */
export function IncidentRow({ incident, showsSite }: Props): ReactElement {
  const navigation = useNavigation();
  const severity = SEVERITY_APPEARANCE[incident.severity];
  const source = showsSite ? incident.siteName : incident.guardName;
  return (
    <Touchable
      onPress={() => navigation.navigate('IncidentDetail', { incidentId: incident.id })}
      style={styles.row}
    >
      <IconTile icon={CATEGORY_APPEARANCE[incident.category].icon} tone={severity.tone} />
      <View style={styles.texts}>
        <AppText numberOfLines={2} variant="bodyStrong">
          {incident.title}
        </AppText>
        <AppText color="textSecondary" variant="caption">
          {`${source}, ${formatDateTime(incident.occurredAt, incident.timezone)}`}
        </AppText>
        <View style={styles.pills}>
          <Pill {...STATUS_APPEARANCE[incident.status]} />
          <Pill {...severity} hasDot />
          {incident.mediaPending && <Pill label="Media pending" />}
          {incident.mediaFailed && <Pill label="Media failed" tone="dangerText" />}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: spacing.tiny },
  row: { flexDirection: 'row', gap: spacing.medium, paddingVertical: spacing.medium },
  texts: { flex: 1, gap: 2 },
});
