import type { ReactElement } from 'react';
import type { GuardShift } from '@/store/shift';

import { useNavigation } from '@react-navigation/native';
import HourglassIcon from 'lucide-react-native/icons/hourglass';
import { StyleSheet } from 'react-native';

import { spacing } from '@/assets/theme';
import { Button } from '@/components/atoms/Button';
import { IconTile } from '@/components/atoms/IconTile';
import { Surface } from '@/components/atoms/Surface';
import { ListRow } from '@/components/molecules/ListRow';
import { useAccount, useAccountState } from '@/hooks/account/contexts';
import { useCurrentTime } from '@/hooks/account/useCurrentTime';
import { useGrantedPermission } from '@/hooks/permissions/useGrantedPermission';
import { useSite } from '@/hooks/sites';
import { EXPIRY_WARNING_MS, getShiftExpiry } from '@/services/shift/shiftTime';

/** How long the card stays after the automatic end. */
const ENDED_NOTICE_MS = 3_600_000;

/** Shown around the 14-hour end, with a way to carry on in one tap. */
export function ShiftExpiryCard(): null | ReactElement {
  const navigation = useNavigation();
  const { shifts } = useAccount();
  const shift = useAccountState((state) => state.shift.latestShift);
  const site = useSite(shift?.siteId);
  const location = useGrantedPermission('location');
  const now = useCurrentTime(10_000);
  if (!shift) {
    return null;
  }
  const expiry = getShiftExpiry(shift);
  const isVisible = shift.endedAt
    ? Date.parse(shift.endedAt) === expiry && now < expiry + ENDED_NOTICE_MS
    : now >= expiry - EXPIRY_WARNING_MS;
  if (!isVisible) {
    return null;
  }
  const remainingMinutes = Math.max(1, Math.ceil((expiry - now) / 60_000));

  async function startNewShift({ endedAt, siteId }: GuardShift): Promise<void> {
    if (endedAt && !location.isGranted) {
      // Off shift, Home has no location warning. That screen explains the missing permission.
      navigation.navigate('StartShift', { siteId });
    } else if (location.isGranted || (await location.requestOrOpenSettings())) {
      await shifts.startNextShift();
    }
  }

  return (
    <Surface style={styles.card}>
      <ListRow
        leading={<IconTile icon={HourglassIcon} tone="warning" />}
        subtitle="The limit is 14 hours."
        title={
          shift.endedAt ? 'Your shift has ended' : `Your shift ends in ${remainingMinutes} min`
        }
        titleColor="warning"
      />
      {site && (
        <Button
          label="Start a new shift"
          onPress={() => startNewShift(shift)}
          variant="secondary"
        />
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.tiny },
});
