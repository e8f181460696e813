import type { ReactElement } from 'react';

import BatteryChargingIcon from 'lucide-react-native/icons/battery-charging';
import BellIcon from 'lucide-react-native/icons/bell';
import MailIcon from 'lucide-react-native/icons/mail';
import SirenIcon from 'lucide-react-native/icons/siren';
import SmartphoneIcon from 'lucide-react-native/icons/smartphone';
import { Platform } from 'react-native';

import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { ReadinessRow } from '@/components/molecules/ReadinessRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { SwitchRow } from '@/components/molecules/SwitchRow';
import { useAccount, useAccountState } from '@/hooks/account/contexts';

export function OnDutyCard(): ReactElement {
  const { adminAlerts } = useAccount();
  const isOnDuty = useAccountState((state) => state.alerts.isOnDuty);
  const hasForegroundService = Platform.OS !== 'ios';

  return (
    <RowGroup>
      {hasForegroundService ? (
        <SwitchRow
          isOn={isOnDuty}
          leading={<IconTile icon={SirenIcon} tone={isOnDuty ? 'success' : 'textSecondary'} />}
          onChange={(isOn) => adminAlerts.setOnDuty(isOn)}
          subtitle={
            isOnDuty
              ? 'An SOS rings even with the app closed. Reopen it after a phone restart or force stop.'
              : 'An SOS may not ring with the app closed. You still get its e-mail.'
          }
          title="On duty"
        />
      ) : (
        <ListRow
          leading={<IconTile icon={MailIcon} tone="warning" />}
          subtitle="An SOS rings this iPhone only while the app is on screen. Once iOS suspends the app, it cannot be reached, so keep your mail notifications on."
          title="On iPhone, e-mail is the alert"
        />
      )}
      <ReadinessRow
        icon={BellIcon}
        missingText="Allow them to see guards' alerts"
        permissionName="notifications"
        readyText="For guards' alerts"
        title="Notifications"
      />
      {hasForegroundService && isOnDuty && (
        <ReadinessRow
          icon={SmartphoneIcon}
          missingText="An SOS will not open on a locked phone"
          permissionName="fullScreenAlerts"
          readyText="An SOS opens over the lock screen"
          title="Full-screen alerts"
        />
      )}
      {hasForegroundService && isOnDuty && (
        <ReadinessRow
          icon={BatteryChargingIcon}
          missingText="Battery saver may delay an SOS"
          permissionName="batteryExemption"
          readyText="Battery saver will not delay an SOS"
          title="Background use"
        />
      )}
    </RowGroup>
  );
}
