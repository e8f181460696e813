import type { ReactElement } from 'react';
import type { SosAlert } from '@/data/sos';
import type { OpenSos } from '@/store/sos';

import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import CircleDashedIcon from 'lucide-react-native/icons/circle-dashed';
import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, tintColor } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { useVoiceOverAnnouncement } from '@/hooks/accessibility/useVoiceOverAnnouncement';
import { useAccount, useAccountState } from '@/hooks/account/contexts';
import { useIsShortWindow } from '@/hooks/layout/useIsShortWindow';
import { useSite } from '@/hooks/sites';
import { useQueueValue } from '@/hooks/sync';
import { describeSentSos, describeUnsentSos } from '@/utils/sosSteps';
import { formatTime } from '@/utils/timeFormats';

const STEP_ICONS = {
  blocked: CloudOffIcon,
  done: CircleCheckIcon,
  failed: TriangleAlertIcon,
  waiting: CircleDashedIcon,
};

interface Props {
  alert: SosAlert | undefined;
  sos: OpenSos;
}

export function DeliverySteps({ alert, sos }: Props): ReactElement {
  const hasStorageError = useAccountState((state) => state.sync.hasStorageError);
  const isExpired = useAccountState((state) => state.session.isExpired);
  const isOnline = useAccountState((state) => state.sync.isOnline);
  const isStalled = useQueueValue(useAccount().queues.sos, (queue) => queue.isStalled);
  const timezone = useSite(sos.siteId)?.timezone;
  const isShortWindow = useIsShortWindow();
  const steps = sos.sentAt
    ? describeSentSos(sos.sentAt, alert)
    : [describeUnsentSos({ isExpired, isOnline, isStalled })];
  useVoiceOverAnnouncement(steps.map(({ label }) => label).join('. '));

  return (
    <View aria-live="polite" style={[styles.card, isShortWindow && styles.compactCard]}>
      {steps.map(({ label, status, time }) => {
        const Icon = STEP_ICONS[status];
        return (
          <View accessible key={label} style={[styles.step, isShortWindow && styles.compactStep]}>
            <Icon color={colors.white} size={22} />
            <AppText color="white" style={styles.label} variant="bodyStrong">
              {label}
            </AppText>
            {time ? (
              <AppText color="white" variant="caption">
                {formatTime(time, timezone)}
              </AppText>
            ) : null}
          </View>
        );
      })}
      {steps[0]?.status === 'blocked' && (
        <AppText color="white" variant="caption">
          {hasStorageError
            ? 'Keep the app open, and it goes as soon as it can. Call for help if you are able to.'
            : 'It is saved, and goes as soon as it can. Call for help if you are able to.'}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: tintColor('black', 0.28),
    borderRadius: radii.card,
    gap: spacing.medium,
    padding: spacing.large,
  },
  compactCard: { gap: spacing.small, padding: spacing.medium },
  compactStep: { gap: spacing.small },
  label: { flex: 1 },
  step: { alignItems: 'center', flexDirection: 'row', gap: spacing.medium },
});
