import type { ComponentProps, ReactElement } from 'react';

import PhoneIcon from 'lucide-react-native/icons/phone';
import PhoneOffIcon from 'lucide-react-native/icons/phone-off';
import { useState } from 'react';

import { Button } from '@/components/atoms/Button';
import { useAccount } from '@/hooks/account/contexts';

interface Props extends Pick<ComponentProps<typeof Button>, 'style' | 'variant'> {
  phoneNumber: null | string;
}

/** On a device that cannot call, a press reveals the number to dial on another. */
export function CallGuardButton({ phoneNumber, ...buttonProps }: Props): ReactElement {
  const { adminAlerts } = useAccount();
  const [hasFailed, setHasFailed] = useState(false);

  if (!phoneNumber) {
    return (
      <Button
        {...buttonProps}
        icon={PhoneOffIcon}
        isDisabled
        label="No number"
        onPress={() => undefined}
      />
    );
  }
  return (
    <Button
      {...buttonProps}
      icon={PhoneIcon}
      label={hasFailed ? `Dial ${phoneNumber}` : 'Call'}
      onPress={() => adminAlerts.callGuard(phoneNumber).catch(() => setHasFailed(true))}
    />
  );
}
