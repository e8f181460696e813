import type { ReactElement } from 'react';

import RotateCwIcon from 'lucide-react-native/icons/rotate-cw';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';

import { StateMessage } from '@/components/molecules/StateMessage';
import { ScreenFrame } from '@/components/templates/ScreenFrame';
import { ScrollBody } from '@/components/templates/ScrollBody';

interface Props {
  message?: string;
  onRetry: () => void;
}

export function FailureScreen({
  message = 'Everything you recorded is safe on this phone.',
  onRetry,
}: Props): ReactElement {
  return (
    <ScreenFrame>
      <ScrollBody>
        <StateMessage
          action={{ icon: RotateCwIcon, label: 'Try again', onPress: onRetry }}
          icon={TriangleAlertIcon}
          message={message}
          title="Something went wrong"
          tone="warning"
        />
      </ScrollBody>
    </ScreenFrame>
  );
}
