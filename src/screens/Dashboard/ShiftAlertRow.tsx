import type { ReactElement } from 'react';
import type { ShiftAlert } from '@/utils/shiftAlerts';

import { useNavigation } from '@react-navigation/native';
import CheckIcon from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { IconButton } from '@/components/atoms/IconButton';
import { IconTile } from '@/components/atoms/IconTile';
import { Touchable } from '@/components/atoms/Touchable';
import { announceError } from '@/components/molecules/toast';
import { useAcknowledgeShiftAlert } from '@/hooks/alerts';
import { formatAge } from '@/utils/timeFormats';

function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

interface Props {
  alert: ShiftAlert;
  now: number;
}

export function ShiftAlertRow({ alert, now }: Props): ReactElement {
  const navigation = useNavigation();
  const acknowledging = useAcknowledgeShiftAlert(alert);
  const { detail, icon, label, occurredAt, record, tone } = alert;

  return (
    <View style={styles.row}>
      <Touchable
        onPress={() => navigation.navigate('ShiftAlertDetail', { alertId: record.id })}
        style={styles.summary}
      >
        <IconTile icon={icon} tone={tone} />
        <View style={styles.texts}>
          <AppText numberOfLines={3} variant="bodyStrong">
            {label}: {record.guardName}
          </AppText>
          {detail !== null && (
            <AppText numberOfLines={2} variant="caption">
              {detail}
            </AppText>
          )}
          <AppText color="textSecondary" numberOfLines={2} variant="caption">
            {capitalizeFirstLetter(formatAge(now - Date.parse(occurredAt)))}, {record.siteName}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        backgroundColor={colors.surfaceRaised}
        color="accentText"
        icon={CheckIcon}
        isDisabled={acknowledging.isPending}
        label={`Acknowledge ${label} from ${record.guardName}`}
        onPress={() => acknowledging.mutate(undefined, { onError: announceError })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.small },
  summary: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: spacing.medium,
    paddingVertical: spacing.medium,
  },
  texts: { flex: 1, gap: 2 },
});
