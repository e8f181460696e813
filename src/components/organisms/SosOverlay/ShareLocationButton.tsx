import type { ReactElement } from 'react';

import MapPinIcon from 'lucide-react-native/icons/map-pin';

import { useAccount } from '@/hooks/account/contexts';
import { useGrantedPermission } from '@/hooks/permissions/useGrantedPermission';

import { OverlayButton } from './OverlayButton';

/** A guard who has never started a shift has not been asked for location. */
export function ShareLocationButton(): null | ReactElement {
  const { sos } = useAccount();
  const { isGranted, openSettings, requestPermission } = useGrantedPermission('location');

  async function shareLocation(): Promise<void> {
    await ((await requestPermission()) ? sos.refresh() : openSettings());
  }

  return isGranted === false ? (
    <OverlayButton icon={MapPinIcon} label="Share my location" onPress={shareLocation} />
  ) : null;
}
