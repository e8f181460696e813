import type { ReactElement, ReactNode } from 'react';
import type { ManagedUser } from '@/data/users';

import { InitialsAvatar } from '@/components/atoms/InitialsAvatar';
import { ListRow } from '@/components/molecules/ListRow';
import { ROLE_LABELS } from '@/utils/textFormats';

function describeUser({ active, invitationPending, role }: ManagedUser): string {
  if (!active) {
    return `${ROLE_LABELS[role]}, deactivated`;
  }
  return invitationPending ? `${ROLE_LABELS[role]}, invited` : ROLE_LABELS[role];
}

interface Props {
  onPress?: () => void;
  trailing?: ReactNode;
  user: ManagedUser;
}

export function UserRow({ user, ...rowProps }: Props): ReactElement {
  return (
    <ListRow
      {...rowProps}
      leading={<InitialsAvatar name={user.name} />}
      subtitle={describeUser(user)}
      title={user.name}
    />
  );
}
