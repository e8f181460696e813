import type { ReactElement } from 'react';
import type { SosAlert } from '@/data/sos';

import SirenIcon from 'lucide-react-native/icons/siren';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { useCurrentTime } from '@/hooks/account/useCurrentTime';
import { formatSosDuration, formatSosLocation } from '@/utils/sosAlerts';

interface Props {
  alert: SosAlert;
  /** Limits the name and the location to this many lines each. */
  numberOfLines?: number;
}

/** Who, where and for how long, in white, for a red background. */
export function SosHeadline({ alert, numberOfLines }: Props): ReactElement {
  const durationMs = useCurrentTime(1000) - Date.parse(alert.startedAt);
  return (
    <View style={styles.row}>
      <SirenIcon color={colors.white} size={28} />
      <View style={styles.texts}>
        <AppText color="white" numberOfLines={numberOfLines} variant="heading">
          SOS: {alert.guardName}
        </AppText>
        <View style={styles.details}>
          <AppText
            color="white"
            numberOfLines={numberOfLines}
            style={styles.location}
            variant="caption"
          >
            {formatSosLocation(alert)}
          </AppText>
          <AppText color="white" variant="bodyStrong">
            {formatSosDuration(durationMs)}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { alignItems: 'baseline', flexDirection: 'row', gap: spacing.small },
  location: { flex: 1 },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.medium },
  texts: { flex: 1, gap: 2 },
});
