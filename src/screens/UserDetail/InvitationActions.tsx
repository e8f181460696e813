import type { ReactElement } from 'react';
import type { UserDetail } from '@/data/users';

import { useNavigation } from '@react-navigation/native';
import MailIcon from 'lucide-react-native/icons/mail';
import MailWarningIcon from 'lucide-react-native/icons/mail-warning';
import MailXIcon from 'lucide-react-native/icons/mail-x';
import { useState } from 'react';

import { Button } from '@/components/atoms/Button';
import { NoticeBanner } from '@/components/molecules/NoticeBanner';
import { announceError, announceSuccess } from '@/components/molecules/toast';
import { ConfirmSheet } from '@/components/organisms/ConfirmSheet';
import { useResendInvitation, useRevokeInvitation } from '@/hooks/users';

interface Props {
  user: UserDetail;
}

export function InvitationActions({ user }: Props): ReactElement {
  const navigation = useNavigation();
  const resending = useResendInvitation();
  const revocation = useRevokeInvitation(handleRevoked);
  const [isConfirming, setIsConfirming] = useState(false);

  function sendNewCode(): void {
    resending.mutate(user.id, {
      onError: announceError,
      onSuccess: (invitation) => navigation.navigate('InvitationCode', { invitation }),
    });
  }

  function handleRevoked(): void {
    setIsConfirming(false);
    announceSuccess('Invitation revoked');
    navigation.goBack();
  }

  return (
    <>
      {!user.hasOpenInvitation && (
        <NoticeBanner
          icon={MailWarningIcon}
          message="Their code has expired or their sites changed. Send a new one."
        />
      )}
      <Button
        icon={MailIcon}
        isBusy={resending.isPending}
        label="Resend invitation"
        onPress={sendNewCode}
        variant="secondary"
      />
      <Button
        icon={MailXIcon}
        isDisabled={user.hasOtherSites}
        label="Revoke invitation"
        onPress={() => setIsConfirming(true)}
        variant="danger"
      />
      <ConfirmSheet
        confirmLabel="Revoke"
        isDestructive
        isVisible={isConfirming}
        message="Their code stops working. You can invite the same address again."
        mutation={revocation}
        onCancel={() => setIsConfirming(false)}
        onConfirm={() => revocation.mutate(user.id)}
        title={`Revoke ${user.name}’s invitation?`}
      />
    </>
  );
}
