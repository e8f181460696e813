import type { ReactElement } from 'react';
import type { PositionRequest } from '@/hooks/location/usePositionRequest';

import MapPinOffIcon from 'lucide-react-native/icons/map-pin-off';

import { InlineError } from '@/components/atoms/InlineError';
import { NoticeBanner } from '@/components/molecules/NoticeBanner';
import { useAdapters } from '@/hooks/account/contexts';

interface Props {
  status: PositionRequest['status'];
}

/** Why a position request failed. It shows nothing otherwise. */
export function PositionRequestNotice({ status }: Props): null | ReactElement {
  const { permissions } = useAdapters();
  if (status === 'denied') {
    return (
      <NoticeBanner
        icon={MapPinOffIcon}
        message="Location is not allowed. Open settings."
        onPress={() => permissions.openSettings('location')}
      />
    );
  }
  return status === 'noFix' ? (
    <InlineError message="No GPS signal. Check that location is on, and try again outside." />
  ) : null;
}
