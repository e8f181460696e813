import type { ReactElement } from 'react';

import MapPinIcon from 'lucide-react-native/icons/map-pin';

import { useAccount } from '@/hooks/account/contexts';
import { useGrantedPermission } from '@/hooks/permissions/useGrantedPermission';

import { OverlayButton } from './OverlayButton';

/** A guard who has never started a shift has not been asked for location. */
export function ShareLocationButton(): null | ReactElement {
  const { sos } = useAccount();
  const { isGranted, requestOrOpenSettings } = useGrantedPermission('location');

  async function shareLocation(): Promise<void> {
    if (await requestOrOpenSettings()) {
      await sos.refresh();
    }
  }

  return isGranted === false ? (
    <OverlayButton icon={MapPinIcon} label="Share my location" onPress={shareLocation} />
  ) : null;
}
