import type { ReactElement } from 'react';
import type { Incident } from '@/data/incidents';

import ClockAlertIcon from 'lucide-react-native/icons/clock-alert';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Pill } from '@/components/atoms/Pill';
import { NoticeBanner } from '@/components/molecules/NoticeBanner';
import {
  CATEGORY_APPEARANCE,
  SEVERITY_APPEARANCE,
  STATUS_APPEARANCE,
} from '@/utils/incidentLabels';
import { formatDateTime } from '@/utils/timeFormats';

interface Props {
  incident: Incident;
}

export function IncidentFields({ incident }: Props): ReactElement {
  const { description, guardName, siteName, timezone } = incident;
  return (
    <View style={styles.fields}>
      <AppText role="heading" variant="subtitle">
        {incident.title}
      </AppText>
      <View style={styles.pills}>
        <Pill {...STATUS_APPEARANCE[incident.status]} />
        <Pill {...SEVERITY_APPEARANCE[incident.severity]} hasDot />
        <Pill label={CATEGORY_APPEARANCE[incident.category].label} />
      </View>
      <View style={styles.source}>
        <AppText color="textSecondary" variant="caption">
          {`${guardName} at ${siteName},`}
        </AppText>
        <AppText color="textSecondary" variant="caption">
          {formatDateTime(incident.occurredAt, timezone)}
        </AppText>
      </View>
      {incident.futureTime && (
        <NoticeBanner
          icon={ClockAlertIcon}
          message={`Check the time: this report arrived earlier, on ${formatDateTime(incident.receivedAt, timezone)}`}
        />
      )}
      {description !== '' && <AppText selectable>{description}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.small },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  source: { columnGap: spacing.tiny, flexDirection: 'row', flexWrap: 'wrap' },
});
