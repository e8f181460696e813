import type { ReactElement } from 'react';

import LogOutIcon from 'lucide-react-native/icons/log-out';
import { useState } from 'react';

import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { ConfirmSheet } from '@/components/organisms/ConfirmSheet';
import { useSignOut } from '@/hooks/auth';
import { useActiveShift } from '@/hooks/shift';

export function SignOutRow(): ReactElement {
  const signOut = useSignOut();
  const isOnShift = Boolean(useActiveShift());
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        leading={<IconTile icon={LogOutIcon} tone="textSecondary" />}
        onPress={() => setIsConfirming(true)}
        title="Sign out"
      />
      <ConfirmSheet
        confirmLabel="Sign out"
        error={signOut.error}
        isBusy={signOut.isPending}
        isVisible={isConfirming}
        message={
          isOnShift ? 'This ends your shift.' : 'You will need your password to sign in again.'
        }
        onCancel={() => setIsConfirming(false)}
        onConfirm={signOut.mutate}
        title="Sign out?"
      />
    </>
  );
}
