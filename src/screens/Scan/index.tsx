import type { ReactElement } from 'react';

import CameraOffIcon from 'lucide-react-native/icons/camera-off';
import MoonStarIcon from 'lucide-react-native/icons/moon-star';
import { useState } from 'react';

import { StateMessage } from '@/components/molecules/StateMessage';
import { ScrollBody } from '@/components/templates/ScrollBody';
import { StackScreen } from '@/components/templates/StackScreen';
import { useRequiredPermission } from '@/hooks/permissions/useRequiredPermission';
import { useActiveShift } from '@/hooks/shift';

import { CameraScanner } from './CameraScanner';

export function ScanScreen(): ReactElement {
  const shift = useActiveShift();
  const camera = useRequiredPermission('camera');
  const [hasCameraError, setHasCameraError] = useState(false);

  if (shift && camera.isGranted && !hasCameraError) {
    return <CameraScanner onCameraError={() => setHasCameraError(true)} shift={shift} />;
  }
  return (
    <StackScreen title="Scan checkpoint">
      <ScrollBody>
        {!shift && (
          <StateMessage
            icon={MoonStarIcon}
            message="Start a new shift from Home to keep scanning."
            title="Your shift has ended"
          />
        )}
        {shift && camera.isGranted === false && (
          <StateMessage
            action={{ label: 'Open settings', onPress: camera.openSettings }}
            icon={CameraOffIcon}
            message="The camera reads each checkpoint’s QR code. Scanning saves no picture."
            title="The camera is needed to scan"
            tone="warning"
          />
        )}
        {shift && hasCameraError && (
          <StateMessage
            action={{ label: 'Try again', onPress: () => setHasCameraError(false) }}
            icon={CameraOffIcon}
            message="Close any other app that uses the camera."
            title="The camera did not start"
            tone="warning"
          />
        )}
      </ScrollBody>
    </StackScreen>
  );
}
