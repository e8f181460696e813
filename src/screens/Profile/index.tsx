import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import KeyRoundIcon from 'lucide-react-native/icons/key-round';
import UserPenIcon from 'lucide-react-native/icons/user-pen';

import { AppText } from '@/components/atoms/AppText';
import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { QueryFallback } from '@/components/molecules/QueryFallback';
import { RowGroup } from '@/components/molecules/RowGroup';
import { RowsSkeleton } from '@/components/molecules/RowsSkeleton';
import { IdentityCard } from '@/components/organisms/IdentityCard';
import { ScrollBody } from '@/components/templates/ScrollBody';
import { TabScreen } from '@/components/templates/TabScreen';
import { useAccount } from '@/hooks/account/contexts';
import { useProfileQuery } from '@/hooks/profile';

import { DataDeletionRow } from './DataDeletionRow';
import { OnDutyCard } from './OnDutyCard';
import { SignOutRow } from './SignOutRow';
import { TestAlarmRow } from './TestAlarmRow';

export function ProfileTab(): ReactElement {
  const navigation = useNavigation();
  const { adapters, queryClient, role } = useAccount();
  const profileQuery = useProfileQuery();
  const profile = profileQuery.data;
  return (
    <TabScreen title="Profile">
      <ScrollBody onRefresh={() => queryClient.invalidateQueries({ queryKey: ['account'] })}>
        {profile ? (
          <IdentityCard user={profile} />
        ) : (
          <QueryFallback
            isErrorCompact
            query={profileQuery}
            skeleton={<RowsSkeleton rowCount={2} />}
          />
        )}
        {role === 'admin' && <OnDutyCard />}
        <RowGroup>
          {profile && (
            <ListRow
              leading={<IconTile icon={UserPenIcon} />}
              onPress={() => navigation.navigate('ProfileForm', { profile })}
              subtitle={profile.phone ?? 'No phone saved'}
              title="Name and phone"
            />
          )}
          <ListRow
            leading={<IconTile icon={KeyRoundIcon} />}
            onPress={() => navigation.navigate('ChangePassword')}
            title="Change password"
          />
          {role === 'guard' && <TestAlarmRow />}
        </RowGroup>
        <RowGroup>
          <DataDeletionRow />
          <SignOutRow />
        </RowGroup>
        <AppText color="textSecondary" isCentered variant="caption">
          Night Patrol Guard {adapters.device.appVersion}
        </AppText>
      </ScrollBody>
    </TabScreen>
  );
}
