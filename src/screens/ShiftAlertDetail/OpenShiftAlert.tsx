import type { ReactElement } from 'react';
import type { ShiftAlert } from '@/utils/shiftAlerts';

import ClockIcon from 'lucide-react-native/icons/clock';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { IconTile } from '@/components/atoms/IconTile';
import { InlineError } from '@/components/atoms/InlineError';
import { Surface } from '@/components/atoms/Surface';
import { NoticeBanner } from '@/components/molecules/NoticeBanner';
import { AlertFooter } from '@/components/organisms/AlertFooter';
import { ScrollBody } from '@/components/templates/ScrollBody';
import { StackScreen } from '@/components/templates/StackScreen';
import { useAcknowledgeShiftAlert } from '@/hooks/alerts';
import { describeError } from '@/utils/errorMessages';
import { formatDateTime } from '@/utils/timeFormats';

import { LastPosition } from './LastPosition';
import { ResponsePosition } from './ResponsePosition';

export function OpenShiftAlert({ alert }: { alert: ShiftAlert }): ReactElement {
  const acknowledging = useAcknowledgeShiftAlert(alert);
  const { detail, icon, label, occurredAt, record, tone } = alert;
  const isResponse = 'preset' in record;

  return (
    <StackScreen
      footer={
        <>
          <InlineError message={acknowledging.error && describeError(acknowledging.error)} />
          <AlertFooter
            isBusy={acknowledging.isPending}
            onAcknowledge={acknowledging.mutate}
            phoneNumber={record.guardPhone}
          />
        </>
      }
      title={isResponse ? 'Quick response' : 'Patrol alert'}
    >
      <ScrollBody>
        <Surface>
          <View style={styles.headline}>
            <IconTile icon={icon} size={48} tone={tone} />
            <View style={styles.texts}>
              <AppText role="heading" variant="subtitle">
                {label}
              </AppText>
              <AppText variant="bodyStrong">{record.guardName}</AppText>
              <AppText color="textSecondary" variant="caption">
                {record.siteName}, {formatDateTime(occurredAt, record.siteTimezone)}
              </AppText>
            </View>
          </View>
          {detail !== null && <AppText>{detail}</AppText>}
        </Surface>
        {isResponse && record.offline && (
          <NoticeBanner
            icon={ClockIcon}
            message={`Made with no network. It arrived ${formatDateTime(record.receivedAt, record.siteTimezone)}.`}
          />
        )}
        {isResponse && record.afterShiftEnd && (
          <NoticeBanner
            icon={ClockIcon}
            message="Made after the shift had been ended automatically."
          />
        )}
        {isResponse ? <ResponsePosition response={record} /> : <LastPosition alert={record} />}
      </ScrollBody>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', gap: spacing.medium },
  texts: { flex: 1, gap: 2 },
});
