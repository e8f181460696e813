import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { SosAlert } from '@/data/sos';

import BellOffIcon from 'lucide-react-native/icons/bell-off';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import MailXIcon from 'lucide-react-native/icons/mail-x';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, tintColor } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { useAccount } from '@/hooks/account/contexts';
import { describeError } from '@/utils/errorMessages';
import { isSosUnacknowledged } from '@/utils/sosAlerts';

interface NoticeProps {
  color: 'dangerText' | 'success';
  icon: LucideIcon;
  message: string;
}

function Notice({ color, icon: Icon, message }: NoticeProps): ReactElement {
  return (
    <View accessible aria-live="polite" role="alert" style={styles.notice}>
      <Icon color={colors[color]} size={18} />
      <AppText color={color} style={styles.message} variant="captionStrong">
        {message}
      </AppText>
    </View>
  );
}

interface Props {
  acknowledgeError: Error | null;
  alert: SosAlert;
}

/** What an admin must know beyond the headline. It goes inside a SosSurface. */
export function SosNotices({ acknowledgeError, alert }: Props): ReactElement {
  const { adminAlerts } = useAccount();
  return (
    <>
      {alert.emailState === 'failed' && (
        <Notice
          color="dangerText"
          icon={MailXIcon}
          message="E-mail failed. Other admins may not know."
        />
      )}
      {alert.ackByName !== null && (
        <Notice
          color="success"
          icon={CircleCheckIcon}
          message={`Acknowledged by ${alert.ackByName}`}
        />
      )}
      {acknowledgeError && isSosUnacknowledged(alert) && (
        <>
          <Notice
            color="dangerText"
            icon={CircleAlertIcon}
            message={`Not acknowledged. ${describeError(acknowledgeError)}`}
          />
          <Button
            icon={BellOffIcon}
            label="Silence for 1 minute"
            onPress={() => adminAlerts.silenceAlarm()}
            variant="onDangerSecondary"
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  message: { flex: 1 },
  notice: {
    alignItems: 'center',
    backgroundColor: tintColor('background', 0.75),
    borderRadius: radii.input,
    flexDirection: 'row',
    gap: spacing.small,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.small,
  },
});
