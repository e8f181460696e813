import type { ReactElement } from 'react';

import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import LogOutIcon from 'lucide-react-native/icons/log-out';
import { useState } from 'react';

import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { NoticeBanner } from '@/components/molecules/NoticeBanner';
import { ConfirmSheet } from '@/components/organisms/ConfirmSheet';
import { useAccount, useAccountState } from '@/hooks/account/contexts';
import { useUnsentCount } from '@/hooks/account/useUnsentCount';
import { useSignOut } from '@/hooks/auth';
import { useActiveShift } from '@/hooks/shift';
import { useQueueTotal, useQueueValue } from '@/hooks/sync';
import { selectHasOpenSos } from '@/store/sos';
import { formatCount } from '@/utils/textFormats';

function UnsentItemsNotice(): null | ReactElement {
  const unsentCount = useUnsentCount();
  if (unsentCount === 0) {
    return null;
  }
  return (
    <NoticeBanner
      icon={CloudOffIcon}
      message={`${formatCount(unsentCount, 'item')} not sent yet. Unsent items stay on this phone and go when you next sign in here.`}
    />
  );
}

/** Why the user cannot sign out now, if they cannot. */
function useBlockingReason(): string | undefined {
  const hasOpenSos = useAccountState(selectHasOpenSos);
  const hasUnsentSosItem = useQueueValue(useAccount().queues.sos, (queue) => queue.itemCount > 0);
  const hasStorageError = useAccountState((state) => state.sync.hasStorageError);
  // After a storage error, unsent items may be in memory alone, and sign-out would drop them.
  const unsavedCount = useQueueTotal((queue) => (hasStorageError ? queue.itemCount : 0));
  if (hasOpenSos) {
    return 'Not while your SOS is open';
  }
  if (hasUnsentSosItem) {
    return "Not until “I'm safe” has reached your admins";
  }
  return unsavedCount > 0 ? 'Free some space to save unsent items' : undefined;
}

export function SignOutRow(): ReactElement {
  const signOut = useSignOut();
  const isOnShift = Boolean(useActiveShift());
  const blockingReason = useBlockingReason();
  const [isConfirming, setIsConfirming] = useState(false);
  const icon = <IconTile icon={LogOutIcon} tone="textSecondary" />;

  if (blockingReason) {
    return (
      <ListRow
        leading={icon}
        subtitle={blockingReason}
        title="Sign out"
        titleColor="textSecondary"
      />
    );
  }
  return (
    <>
      <ListRow leading={icon} onPress={() => setIsConfirming(true)} title="Sign out" />
      <ConfirmSheet
        confirmLabel="Sign out"
        isVisible={isConfirming}
        message={
          isOnShift ? 'This ends your shift.' : 'You will need your password to sign in again.'
        }
        mutation={signOut}
        onCancel={() => setIsConfirming(false)}
        onConfirm={signOut.mutate}
        title="Sign out?"
      >
        {!signOut.isPending && <UnsentItemsNotice />}
      </ConfirmSheet>
    </>
  );
}
