import type { ReactElement, ReactNode } from 'react';
import type { ManagedUser } from '@/data/users';

import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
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

export function UserRow({ onPress, trailing, user }: Props): ReactElement {
  return (
    <ListRow
      leading={<InitialsAvatar name={user.name} />}
      onPress={onPress}
      subtitle={describeUser(user)}
      title={user.name}
      trailing={trailing && <View style={styles.trailing}>{trailing}</View>}
    />
  );
}

const styles = StyleSheet.create({
  // An icon button is taller than the avatar, and would otherwise make its row taller.
  trailing: { marginVertical: -spacing.tiny },
});
