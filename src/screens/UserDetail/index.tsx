import type { ReactElement } from 'react';
import type { StackScreenProps } from '@/navigation/types';

import { radii } from '@/assets/theme';
import { SkeletonBlock } from '@/components/atoms/SkeletonBlock';
import { QueryFallback } from '@/components/molecules/QueryFallback';
import { RowsSkeleton } from '@/components/molecules/RowsSkeleton';
import { SavedDataNotice } from '@/components/molecules/SavedDataNotice';
import { RemovedRecordScreen } from '@/components/templates/RemovedRecordScreen';
import { ScrollBody } from '@/components/templates/ScrollBody';
import { StackScreen } from '@/components/templates/StackScreen';
import { getErrorCode } from '@/data/ApiError';
import { useUserQuery } from '@/hooks/users';

import { UserOverview } from './UserOverview';

function UserSkeleton(): ReactElement {
  return (
    <>
      <SkeletonBlock borderRadius={radii.card} height={188} />
      <RowsSkeleton rowCount={2} />
    </>
  );
}

export function UserDetailScreen({ route }: StackScreenProps<'UserDetail'>): ReactElement {
  const userQuery = useUserQuery(route.params.userId);
  if (getErrorCode(userQuery.error) === 'not_found') {
    return <RemovedRecordScreen title="User" />;
  }
  return (
    <StackScreen title="User">
      <ScrollBody onRefresh={userQuery.refetch}>
        <SavedDataNotice query={userQuery} />
        {userQuery.data ? (
          <UserOverview user={userQuery.data} />
        ) : (
          <QueryFallback query={userQuery} skeleton={<UserSkeleton />} />
        )}
      </ScrollBody>
    </StackScreen>
  );
}
