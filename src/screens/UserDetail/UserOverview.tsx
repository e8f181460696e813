import type { ReactElement } from 'react';
import type { UserDetail } from '@/data/users';

import InfoIcon from 'lucide-react-native/icons/info';
import PhoneIcon from 'lucide-react-native/icons/phone';

import { IconTile } from '@/components/atoms/IconTile';
import { Pill } from '@/components/atoms/Pill';
import { ListRow } from '@/components/molecules/ListRow';
import { NoticeBanner } from '@/components/molecules/NoticeBanner';
import { RowGroup } from '@/components/molecules/RowGroup';
import { announceError } from '@/components/molecules/toast';
import { UserStatusPill } from '@/components/molecules/UserStatusPill';
import { IdentityCard } from '@/components/organisms/IdentityCard';
import { useAccount } from '@/hooks/account/contexts';
import { describeErrorCode } from '@/utils/errorMessages';

import { ActivationButton } from './ActivationButton';
import { InvitationActions } from './InvitationActions';
import { UserSitesRow } from './UserSitesRow';

interface Props {
  user: UserDetail;
}

export function UserOverview({ user }: Props): ReactElement {
  const { adapters, userId } = useAccount();
  const { phone } = user;
  const isSelf = user.id === userId;

  return (
    <>
      <IdentityCard user={user}>
        {user.isOnShift && <Pill hasDot label="On shift" tone="success" />}
        <UserStatusPill user={user} />
      </IdentityCard>
      <RowGroup>
        {phone && !isSelf && (
          <ListRow
            leading={<IconTile icon={PhoneIcon} tone="success" />}
            onPress={() => adapters.device.callPhoneNumber(phone).catch(announceError)}
            subtitle={phone}
            title="Call"
          />
        )}
        <UserSitesRow user={user} />
      </RowGroup>
      {user.hasOtherSites && (
        <NoticeBanner
          icon={InfoIcon}
          message={describeErrorCode('user_has_other_sites')}
          tone="accentText"
        />
      )}
      {user.active && user.invitationPending ? (
        <InvitationActions user={user} />
      ) : (
        !isSelf && <ActivationButton user={user} />
      )}
    </>
  );
}
