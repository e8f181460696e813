import type { ReactElement } from 'react';
import type { ManagedUser } from '@/data/users';
import type { StackScreenProps } from '@/navigation/types';

import PlusIcon from 'lucide-react-native/icons/plus';
import UsersIcon from 'lucide-react-native/icons/users';

import { colors } from '@/assets/theme';
import { Button } from '@/components/atoms/Button';
import { IconButton } from '@/components/atoms/IconButton';
import { Pill } from '@/components/atoms/Pill';
import { StateMessage } from '@/components/molecules/StateMessage';
import { announceError, announceSuccess } from '@/components/molecules/toast';
import { UserRow } from '@/components/molecules/UserRow';
import { RowList } from '@/components/organisms/RowList';
import { StackScreen } from '@/components/templates/StackScreen';
import { useUpdateUser, useUsersQuery } from '@/hooks/users';

export function SiteMemberPickerScreen({
  navigation,
  route,
}: StackScreenProps<'SiteMemberPicker'>): ReactElement {
  const { siteId } = route.params;
  const usersQuery = useUsersQuery();
  const update = useUpdateUser();

  function addUser({ id, name, siteIds }: ManagedUser): void {
    update.mutate(
      { siteIds: [...siteIds, siteId], userId: id },
      { onError: announceError, onSuccess: () => announceSuccess(`${name} added`) },
    );
  }

  return (
    <StackScreen
      footer={<Button label="Done" onPress={navigation.goBack} />}
      title="Add to this site"
    >
      <RowList
        emptyState={
          <StateMessage icon={UsersIcon} message="Invite someone first." title="Nobody to add" />
        }
        getKey={(user) => user.id}
        items={usersQuery.data}
        query={usersQuery}
        renderRow={(user) => (
          <UserRow
            trailing={
              user.siteIds.includes(siteId) ? (
                <Pill label="Added" tone="success" />
              ) : (
                <IconButton
                  backgroundColor={colors.surfaceRaised}
                  color="accentText"
                  icon={PlusIcon}
                  isDisabled={update.isPending}
                  label={`Add ${user.name}`}
                  onPress={() => addUser(user)}
                />
              )
            }
            user={user}
          />
        )}
      />
    </StackScreen>
  );
}
