import type { ReactElement } from 'react';
import type { ManagedUser } from '@/data/users';

import { Pill } from '@/components/atoms/Pill';

interface Props {
  user: ManagedUser;
}

/** Shows nothing for an ordinary, active user. */
export function UserStatusPill({ user }: Props): null | ReactElement {
  if (!user.active) {
    return <Pill label="Deactivated" />;
  }
  return user.invitationPending ? <Pill label="Invited" tone="warning" /> : null;
}
