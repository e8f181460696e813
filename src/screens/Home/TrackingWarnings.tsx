import type { ReactElement } from 'react';

import MapPinOffIcon from 'lucide-react-native/icons/map-pin-off';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';

import { NoticeBanner } from '@/components/molecules/NoticeBanner';
import { useAccountState } from '@/hooks/account/contexts';
import { useGrantedPermission } from '@/hooks/permissions/useGrantedPermission';
import { useActiveShift } from '@/hooks/shift';

import { ShiftExpiryCard } from './ShiftExpiryCard';

function LocationWarning(): null | ReactElement {
  const gpsStatus = useAccountState((state) => state.tracking.gpsStatus);
  const location = useGrantedPermission('location');
  // Most important first. Only the first missing one shows, so that Scan stays in view.
  const missingPermission = [
    {
      ...useGrantedPermission('backgroundLocation'),
      message: 'Set location to “Always” so it works with the screen off.',
    },
    {
      ...useGrantedPermission('preciseLocation'),
      message: 'Turn on precise location so your team can find you.',
    },
    {
      ...useGrantedPermission('notifications'),
      message: 'Turn on notifications so you miss no warning.',
    },
    {
      ...useGrantedPermission('batteryExemption'),
      message: 'Allow background use so tracking keeps running.',
    },
  ].find(({ isGranted }) => isGranted === false);

  if (gpsStatus === 'off') {
    return (
      <NoticeBanner
        icon={MapPinOffIcon}
        message="Location is off. Turn it on so your team can find you."
        tone="dangerText"
      />
    );
  }
  if (gpsStatus === 'denied') {
    return (
      <NoticeBanner
        icon={MapPinOffIcon}
        message="Location is not allowed. Allow it so your team can find you."
        onPress={location.requestOrOpenSettings}
        tone="dangerText"
      />
    );
  }
  return missingPermission ? (
    <NoticeBanner
      icon={TriangleAlertIcon}
      message={missingPermission.message}
      onPress={missingPermission.openSettings}
    />
  ) : null;
}

export function TrackingWarnings(): ReactElement {
  const isOnShift = Boolean(useActiveShift());
  return (
    <>
      {isOnShift && <LocationWarning />}
      <ShiftExpiryCard />
    </>
  );
}
