import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import UserPenIcon from 'lucide-react-native/icons/user-pen';

import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { QueryFallback } from '@/components/molecules/QueryFallback';
import { RowGroup } from '@/components/molecules/RowGroup';
import { RowsSkeleton } from '@/components/molecules/RowsSkeleton';
import { ScrollBody } from '@/components/templates/ScrollBody';
import { TabScreen } from '@/components/templates/TabScreen';
import { useAccount } from '@/hooks/account/contexts';
import { useProfileQuery } from '@/hooks/profile';

import { IdentityCard } from './IdentityCard';
import { OnDutyCard } from './OnDutyCard';
import { SignOutRow } from './SignOutRow';
import { TestAlarmRow } from './TestAlarmRow';

export function ProfileTab(): ReactElement {
  const navigation = useNavigation();
  const { role } = useAccount();
  const profileQuery = useProfileQuery();
  const profile = profileQuery.data;
  return (
    <TabScreen title="Profile">
      <ScrollBody onRefresh={profileQuery.refetch}>
        {profile ? (
          <IdentityCard profile={profile} />
        ) : (
          <QueryFallback query={profileQuery} skeleton={<RowsSkeleton rowCount={2} />} />
        )}
        {role === 'admin' && <OnDutyCard />}
        <RowGroup>
          {profile && (
            <ListRow
              leading={<IconTile icon={UserPenIcon} />}
              onPress={() => navigation.navigate('ProfileForm', { profile })}
              subtitle={profile.phone ?? 'No phone number saved'}
              title="Name and phone"
            />
          )}
          {role === 'guard' && <TestAlarmRow />}
          <SignOutRow />
        </RowGroup>
      </ScrollBody>
    </TabScreen>
  );
}
