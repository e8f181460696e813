import type { PermissionName } from '@/adapters/permissions';

import { useQuery } from '@tanstack/react-query';

import { useAccount } from '@/hooks/account/contexts';

export interface PermissionState {
  /** Undefined until the first check has finished. */
  isGranted: boolean | undefined;
  openSettings: () => Promise<void>;
  requestPermission: () => Promise<boolean>;
}

/** Every query is refetched when the app returns to the front, so a change in Settings shows. */
export function useGrantedPermission(name: PermissionName): PermissionState {
  const { adapters, queryClient } = useAccount();
  const { permissions } = adapters;
  const query = useQuery({
    queryFn: () => permissions.checkGranted(name),
    queryKey: ['permission', name],
    staleTime: 0,
  });
  return {
    isGranted: query.data,
    openSettings: () => permissions.openSettings(name),
    async requestPermission() {
      const isGranted = await permissions.requestPermission(name);
      await queryClient.invalidateQueries({ queryKey: ['permission'] });
      return isGranted;
    },
  };
}
