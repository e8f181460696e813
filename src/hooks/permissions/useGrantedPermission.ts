import type { PermissionName } from '@/adapters/permissions';

import { useQuery } from '@tanstack/react-query';

import { useAccount } from '@/hooks/account/contexts';

export interface PermissionState {
  /** Undefined until the first check has finished. */
  isGranted: boolean | undefined;
  openSettings: () => Promise<void>;
  /** Opens the settings when the request is refused. Resolves to whether it was granted. */
  requestOrOpenSettings: () => Promise<boolean>;
  requestPermission: () => Promise<boolean>;
}

/** Every query is refetched when the app returns to the front, so a change in Settings shows. */
export function useGrantedPermission(name: PermissionName): PermissionState {
  const { adapters, queryClient } = useAccount();
  const { permissions } = adapters;
  const query = useQuery({
    queryFn: () => permissions.isGranted(name),
    queryKey: ['permission', name],
    staleTime: 0,
  });

  function openSettings(): Promise<void> {
    return permissions.openSettings(name);
  }

  async function requestPermission(): Promise<boolean> {
    const isGranted = await permissions.requestPermission(name);
    await queryClient.invalidateQueries({ queryKey: ['permission'] });
    return isGranted;
  }

  async function requestOrOpenSettings(): Promise<boolean> {
    const isGranted = await requestPermission();
    if (!isGranted) {
      await openSettings();
    }
    return isGranted;
  }

  return { isGranted: query.data, openSettings, requestOrOpenSettings, requestPermission };
}
