import type { PermissionName } from '@/adapters/permissions';
import type { PermissionState } from './useGrantedPermission';

import { useEffect, useEffectEvent, useState } from 'react';

import { useGrantedPermission } from './useGrantedPermission';

/** Asks for the permission on mount. `isGranted` stays undefined until the user has answered. */
export function useRequiredPermission(name: PermissionName): PermissionState {
  const permission = useGrantedPermission(name);
  const [isAnswered, setIsAnswered] = useState(false);
  const requestOnMount = useEffectEvent(permission.requestPermission);
  useEffect(() => {
    void requestOnMount().finally(() => setIsAnswered(true));
  }, []);
  return { ...permission, isGranted: permission.isGranted || (isAnswered ? false : undefined) };
}
