import type { ReactElement } from 'react';
import type { StackScreenProps } from '@/navigation/types';

import BatteryChargingIcon from 'lucide-react-native/icons/battery-charging';
import BellIcon from 'lucide-react-native/icons/bell';
import LocateFixedIcon from 'lucide-react-native/icons/locate-fixed';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import MapPinOffIcon from 'lucide-react-native/icons/map-pin-off';
import MoonStarIcon from 'lucide-react-native/icons/moon-star';
import PlayIcon from 'lucide-react-native/icons/play';
import { StyleSheet } from 'react-native';

import { spacing } from '@/assets/theme';
import { Button } from '@/components/atoms/Button';
import { Surface } from '@/components/atoms/Surface';
import { ReadinessRow } from '@/components/molecules/ReadinessRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { SectionTitle } from '@/components/molecules/SectionTitle';
import { StateMessage } from '@/components/molecules/StateMessage';
import { ScrollBody } from '@/components/templates/ScrollBody';
import { StackScreen } from '@/components/templates/StackScreen';
import { useAccount } from '@/hooks/account/contexts';
import { useSite } from '@/hooks/sites';

import { useShiftPermissions } from './useShiftPermissions';

export function StartShiftScreen({
  navigation,
  route,
}: StackScreenProps<'StartShift'>): ReactElement {
  const { siteId } = route.params;
  const { shifts } = useAccount();
  const site = useSite(siteId);
  const location = useShiftPermissions();

  function startAndLeave(): void {
    void shifts.startShift(siteId);
    navigation.popTo('Tabs');
  }

  return (
    <StackScreen
      footer={
        <Button
          icon={PlayIcon}
          isDisabled={!location.isGranted}
          label="Start shift"
          onPress={startAndLeave}
        />
      }
      title="Start shift"
    >
      <ScrollBody>
        <Surface style={styles.card}>
          {location.isGranted === false ? (
            <StateMessage
              action={{ label: 'Open settings', onPress: location.openSettings }}
              icon={MapPinOffIcon}
              message="It lets your team find you in an emergency. It is shared only during a shift or an SOS."
              title="Location is needed to start"
              tone="dangerText"
            />
          ) : (
            <StateMessage
              icon={MoonStarIcon}
              message="Your location is shared with your admins until you end the shift, for 14 hours at most."
              title={site?.name ?? 'Your site'}
            />
          )}
        </Surface>
        <SectionTitle title="Ready for the night" />
        <RowGroup>
          <ReadinessRow
            icon={MapPinIcon}
            missingText="Choose “Always”"
            permissionName="backgroundLocation"
            readyText="Shared with the screen off"
            title="Location"
          />
          <ReadinessRow
            icon={LocateFixedIcon}
            missingText="Turn on precise location"
            permissionName="preciseLocation"
            readyText="Accurate enough to find you"
            title="Precise position"
          />
          <ReadinessRow
            icon={BellIcon}
            missingText="You will miss warnings"
            permissionName="notifications"
            readyText="Shift status and reminders"
            title="Notifications"
          />
          <ReadinessRow
            icon={BatteryChargingIcon}
            missingText="Battery saver may pause tracking"
            permissionName="batteryExemption"
            readyText="Tracking keeps running"
            title="Background use"
          />
        </RowGroup>
      </ScrollBody>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.small },
});
