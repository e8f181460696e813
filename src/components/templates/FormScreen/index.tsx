import type { ReactElement, ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { spacing } from '@/assets/theme';
import { Button } from '@/components/atoms/Button';
import { InlineError } from '@/components/atoms/InlineError';
import { UnsavedChangesPrompt } from '@/components/organisms/UnsavedChangesPrompt';
import { ScrollBody } from '@/components/templates/ScrollBody';
import { StackScreen } from '@/components/templates/StackScreen';
import { describeError } from '@/utils/errorMessages';

interface Props {
  children: ReactNode;
  hasChanges: boolean;
  /** The screen closes by itself once this succeeds, unless `onSuccess` goes elsewhere. */
  mutation: { error: Error | null; isPending: boolean; isSuccess: boolean };
  onSubmit: () => void;
  onSuccess?: () => void;
  submitLabel: string;
  title: string;
}

export function FormScreen({
  children,
  hasChanges,
  mutation,
  onSubmit,
  onSuccess,
  submitLabel,
  title,
}: Props): ReactElement {
  const navigation = useNavigation();
  const leaveScreen = useEffectEvent(() => (onSuccess ? onSuccess() : navigation.goBack()));
  // An effect, so that UnsavedChangesPrompt has rendered with no changes before the screen leaves.
  useEffect(() => {
    if (mutation.isSuccess) {
      leaveScreen();
    }
  }, [mutation.isSuccess]);

  return (
    <StackScreen
      footer={
        <>
          <InlineError message={mutation.error && describeError(mutation.error)} />
          <Button isBusy={mutation.isPending} label={submitLabel} onPress={onSubmit} />
        </>
      }
      title={title}
    >
      <ScrollBody gap={spacing.large}>{children}</ScrollBody>
      <UnsavedChangesPrompt hasChanges={hasChanges && !mutation.isSuccess} />
    </StackScreen>
  );
}
