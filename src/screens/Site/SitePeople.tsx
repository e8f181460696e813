import type { ReactElement, ReactNode } from 'react';
import type { ManagedUser } from '@/data/users';

import UserMinusIcon from 'lucide-react-native/icons/user-minus';
import UsersIcon from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { IconButton } from '@/components/atoms/IconButton';
import { Pill } from '@/components/atoms/Pill';
import { StateMessage } from '@/components/molecules/StateMessage';
import { UserRow } from '@/components/molecules/UserRow';
import { ConfirmSheet } from '@/components/organisms/ConfirmSheet';
import { RowList } from '@/components/organisms/RowList';
import { useAccount } from '@/hooks/account/contexts';
import { useUpdateUser, useUsersQuery } from '@/hooks/users';

interface Props {
  header: ReactNode;
  siteId: string;
}

export function SitePeople({ header, siteId }: Props): ReactElement {
  const { userId } = useAccount();
  const usersQuery = useUsersQuery({ siteId });
  const update = useUpdateUser();
  const [userToRemove, setUserToRemove] = useState<ManagedUser | null>(null);

  function closeConfirmation(): void {
    setUserToRemove(null);
    update.reset();
  }

  function removeUser({ id, siteIds }: ManagedUser): void {
    update.mutate(
      { siteIds: siteIds.filter((otherId) => otherId !== siteId), userId: id },
      { onSuccess: closeConfirmation },
    );
  }

  return (
    <>
      <RowList
        emptyState={
          <StateMessage
            icon={UsersIcon}
            message="Invite the guards who patrol this site."
            title="Nobody here yet"
          />
        }
        getKey={(user) => user.id}
        header={header}
        isErrorCompact
        items={usersQuery.data}
        query={usersQuery}
        renderRow={(user) => (
          <UserRow
            trailing={
              user.id === userId ? (
                <Pill label="You" />
              ) : (
                <View style={styles.removeButton}>
                  <IconButton
                    color="textSecondary"
                    icon={UserMinusIcon}
                    label={`Remove ${user.name}`}
                    onPress={() => setUserToRemove(user)}
                  />
                </View>
              )
            }
            user={user}
          />
        )}
      />
      {userToRemove && (
        <ConfirmSheet
          confirmLabel="Remove from site"
          isDestructive
          isVisible
          message="They lose access to this site, and a shift here ends. What they recorded stays."
          mutation={update}
          onCancel={closeConfirmation}
          onConfirm={() => removeUser(userToRemove)}
          title={`Remove ${userToRemove.name}?`}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Aligns the icon, and not its touch area, with the row's edge.
  removeButton: { marginRight: -spacing.medium },
});
