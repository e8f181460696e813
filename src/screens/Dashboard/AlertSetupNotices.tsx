import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import BellOffIcon from 'lucide-react-native/icons/bell-off';
import PhoneIcon from 'lucide-react-native/icons/phone';

import { NoticeBanner } from '@/components/molecules/NoticeBanner';
import { useRequiredPermission } from '@/hooks/permissions/useRequiredPermission';
import { useProfileQuery } from '@/hooks/profile';

/** Asks for what a guard in trouble needs to reach this admin. */
export function AlertSetupNotices(): ReactElement {
  const navigation = useNavigation();
  const profile = useProfileQuery().data;
  const notifications = useRequiredPermission('notifications');
  return (
    <>
      {profile?.phone === null && (
        <NoticeBanner
          icon={PhoneIcon}
          message="Add your phone number, so guards can call you in an SOS"
          onPress={() => navigation.navigate('ProfileForm', { profile })}
        />
      )}
      {notifications.isGranted === false && (
        <NoticeBanner
          icon={BellOffIcon}
          message="Allow notifications, or you will miss guards' alerts"
          onPress={notifications.openSettings}
        />
      )}
    </>
  );
}
