import type { PermissionState } from '@/hooks/permissions/useGrantedPermission';

import { useEffect, useEffectEvent } from 'react';

import { useGrantedPermission } from '@/hooks/permissions/useGrantedPermission';
import { useRequiredPermission } from '@/hooks/permissions/useRequiredPermission';

/** Asks in the order that both platforms require: foreground location before "always". */
export function useShiftPermissions(): PermissionState {
  const location = useRequiredPermission('location');
  const backgroundLocation = useGrantedPermission('backgroundLocation');
  const notifications = useGrantedPermission('notifications');

  const requestOptionalPermissions = useEffectEvent(async () => {
    await backgroundLocation.requestPermission();
    await notifications.requestPermission();
  });
  useEffect(() => {
    if (location.isGranted) {
      void requestOptionalPermissions();
    }
  }, [location.isGranted]);

  return location;
}
