import type { ReactElement } from 'react';

import LogOutIcon from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, tintColor } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { NoticeBanner } from '@/components/molecules/NoticeBanner';
import { ConfirmSheet } from '@/components/organisms/ConfirmSheet';
import { useAccount } from '@/hooks/account/contexts';
import { useActiveShift } from '@/hooks/shift';

/** A deactivated guard cannot sign in, so this is their only way to stop the location watch. */
function ActiveShiftNotice(): ReactElement {
  const { shifts } = useAccount();
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  return (
    <View style={styles.notice}>
      <LogOutIcon color={colors.warning} size={18} />
      <AppText color="warning" style={styles.message} variant="captionStrong">
        You were signed out. Your admins cannot see you.
      </AppText>
      <Button label="End shift" onPress={() => setIsConfirmingEnd(true)} variant="link" />
      <ConfirmSheet
        cancelLabel="Stay on shift"
        confirmLabel="End shift now"
        isVisible={isConfirmingEnd}
        message="This phone stops recording your location. Anything unsent is saved, and goes when you sign in."
        onCancel={() => setIsConfirmingEnd(false)}
        onConfirm={() => shifts.endShift()}
        title="End your shift?"
      />
    </View>
  );
}

export function ExpiredSessionNotice(): ReactElement {
  return useActiveShift() ? (
    <ActiveShiftNotice />
  ) : (
    <NoticeBanner
      icon={LogOutIcon}
      message="You were signed out. Anything unsent is saved, and goes when you sign in."
    />
  );
}

const styles = StyleSheet.create({
  message: { flex: 1, marginLeft: 10 },
  notice: {
    alignItems: 'center',
    backgroundColor: tintColor('warning', 0.12),
    borderRadius: radii.input,
    flexDirection: 'row',
    paddingLeft: 14,
    paddingVertical: spacing.small,
  },
});
