import type { NavigationAction } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmSheet } from '@/components/organisms/ConfirmSheet';

interface Props {
  hasChanges: boolean;
}

/** Asks before Back, the back gesture or Android's back button discards typed input. */
export function UnsavedChangesPrompt({ hasChanges }: Props): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmSheet
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      isDestructive
      isVisible={blockedAction !== null}
      message="What you typed has not been saved."
      onCancel={() => setBlockedAction(null)}
      onConfirm={() => {
        setBlockedAction(null);
        if (blockedAction) {
          navigation.dispatch(blockedAction);
        }
      }}
      title="Discard changes?"
    />
  );
}
