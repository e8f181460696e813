import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/atoms/Button';
import { InlineError } from '@/components/atoms/InlineError';
import { Sheet } from '@/components/organisms/Sheet';
import { describeError } from '@/utils/errorMessages';

interface Props {
  cancelLabel?: string;
  children?: ReactNode;
  confirmLabel: string;
  isDestructive?: boolean;
  isVisible: boolean;
  message: string;
  /** What `onConfirm` starts. The sheet shows its progress and error, and Cancel clears the error. */
  mutation?: { error: Error | null; isPending: boolean; reset: () => void };
  onCancel: () => void;
  onConfirm: () => void;
  title: string;
}

export function ConfirmSheet({
  cancelLabel = 'Cancel',
  children,
  confirmLabel,
  isDestructive,
  isVisible,
  message,
  mutation,
  onCancel,
  onConfirm,
  title,
}: Props): ReactElement {
  function handleCancel(): void {
    if (mutation?.error) {
      mutation.reset();
    }
    onCancel();
  }

  return (
    <Sheet isVisible={isVisible} onClose={handleCancel} subtitle={message} title={title}>
      {children}
      <InlineError message={mutation?.error && describeError(mutation.error)} />
      <Button
        isBusy={mutation?.isPending}
        label={confirmLabel}
        onPress={onConfirm}
        variant={isDestructive ? 'danger' : 'primary'}
      />
      <Button label={cancelLabel} onPress={handleCancel} variant="secondary" />
    </Sheet>
  );
}
