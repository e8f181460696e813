import type { ReactElement } from 'react';

import { useAccountState } from '@/hooks/account/contexts';
import { selectIsOverlayVisible, selectOpenSos } from '@/store/sos';

import { OpenSosScreen } from './OpenSosScreen';
import { SignedOutSosBar } from './SignedOutSosBar';

/**
 * Mounted after the navigator. It is not a Modal: iOS would not present one while a sheet is open,
 * and the alarm could then not be stopped.
 */
export function SosOverlay(): null | ReactElement {
  const sos = useAccountState(selectOpenSos);
  const isVisible = useAccountState(selectIsOverlayVisible);
  const isExpired = useAccountState((state) => state.session.isExpired);
  if (sos && isVisible) {
    return <OpenSosScreen sos={sos} />;
  }
  return isExpired ? <SignedOutSosBar /> : null;
}
