import type { ReactElement } from 'react';
import type { UserDetail } from '@/data/users';

import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';

import { NoticeBanner } from '@/components/molecules/NoticeBanner';

interface Props {
  user: UserDetail;
}

/** What an admin should know before ending a user's access. */
export function AccessLossWarnings({ user }: Props): ReactElement {
  return (
    <>
      {user.isOnShift && (
        <NoticeBanner
          icon={TriangleAlertIcon}
          message="They are on shift. It ends, and their SOS can no longer reach you."
        />
      )}
      {user.hasPendingMedia && (
        <NoticeBanner
          icon={TriangleAlertIcon}
          message="Media for one of their reports has not arrived yet."
        />
      )}
    </>
  );
}
