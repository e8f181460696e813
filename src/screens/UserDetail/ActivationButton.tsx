import type { ReactElement } from 'react';
import type { UserDetail } from '@/data/users';

import UserCheckIcon from 'lucide-react-native/icons/user-check';
import UserXIcon from 'lucide-react-native/icons/user-x';
import { useState } from 'react';

import { Button } from '@/components/atoms/Button';
import { AccessLossWarnings } from '@/components/molecules/AccessLossWarnings';
import { announceError } from '@/components/molecules/toast';
import { ConfirmSheet } from '@/components/organisms/ConfirmSheet';
import { useUpdateUser } from '@/hooks/users';

interface Props {
  user: UserDetail;
}

export function ActivationButton({ user }: Props): ReactElement {
  const update = useUpdateUser();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      {user.active ? (
        <Button
          icon={UserXIcon}
          isDisabled={user.hasOtherSites}
          label="Deactivate"
          onPress={() => setIsConfirming(true)}
          variant="danger"
        />
      ) : (
        <Button
          icon={UserCheckIcon}
          isBusy={update.isPending}
          isDisabled={user.hasOtherSites}
          label="Reactivate"
          onPress={() =>
            update.mutate({ active: true, userId: user.id }, { onError: announceError })
          }
        />
      )}
      <ConfirmSheet
        confirmLabel="Deactivate now"
        isDestructive
        isVisible={isConfirming}
        message="They are signed out at once. Anything unsent stays on their phone, and goes if you reactivate them."
        mutation={update}
        onCancel={() => setIsConfirming(false)}
        onConfirm={() =>
          update.mutate(
            { active: false, userId: user.id },
            { onSuccess: () => setIsConfirming(false) },
          )
        }
        title={`Deactivate ${user.name}?`}
      >
        <AccessLossWarnings user={user} />
      </ConfirmSheet>
    </>
  );
}
