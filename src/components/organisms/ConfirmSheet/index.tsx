import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/atoms/Button';
import { InlineError } from '@/components/atoms/InlineError';
import { Sheet } from '@/components/organisms/Sheet';
import { describeError } from '@/utils/errorMessages';

interface Props {
  cancelLabel?: string;
  children?: ReactNode;
  confirmLabel: string;
  error?: Error | null;
  isBusy?: boolean;
  isDestructive?: boolean;
  isVisible: boolean;
  message: string;
  onCancel: () => void;
  onConfirm: () => void;
  title: string;
}

export function ConfirmSheet({
  cancelLabel = 'Cancel',
  children,
  confirmLabel,
  error,
  isBusy,
  isDestructive,
  isVisible,
  message,
  onCancel,
  onConfirm,
  title,
}: Props): ReactElement {
  return (
    <Sheet isVisible={isVisible} onClose={onCancel} subtitle={message} title={title}>
      {children}
      <InlineError message={error && describeError(error)} />
      <Button
        isBusy={isBusy}
        label={confirmLabel}
        onPress={onConfirm}
        variant={isDestructive ? 'danger' : 'primary'}
      />
      <Button label={cancelLabel} onPress={onCancel} variant="secondary" />
    </Sheet>
  );
}
