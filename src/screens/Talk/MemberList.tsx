import type { ReactElement, ReactNode } from 'react';

import UsersIcon from 'lucide-react-native/icons/users';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { RowsSkeleton } from '@/components/molecules/RowsSkeleton';
import { RowList } from '@/components/organisms/RowList';
import { BottomOverlapContext } from '@/components/templates/scrollBottomPadding';
import { useAccount, useAccountState } from '@/hooks/account/contexts';

import { MemberRow } from './MemberRow';

interface Props {
  header?: ReactNode;
}

function EmptyState(): ReactElement {
  const connection = useAccountState((state) => state.talk.connection);
  const hasMembers = useAccountState((state) => state.talk.members !== null);
  if (!hasMembers && connection !== 'reconnecting') {
    return <RowsSkeleton rowCount={3} />;
  }
  return (
    <RowGroup>
      {hasMembers ? (
        <ListRow
          leading={<IconTile icon={UsersIcon} />}
          subtitle="People appear here once an admin adds them to this site."
          title="Only you so far"
        />
      ) : (
        <ListRow
          leading={<IconTile icon={WifiOffIcon} tone="warning" />}
          subtitle="People appear here once you are back online."
          title="No connection"
        />
      )}
    </RowGroup>
  );
}

/** Everyone else on the site, with those who are online first. */
export function MemberList({ header }: Props): ReactElement {
  const { userId } = useAccount();
  const members = useAccountState((state) => state.talk.members);
  const otherMembers = useMemo(() => {
    const others = members?.filter(({ id }) => id !== userId) ?? [];
    return [
      ...others.filter(({ isOnline }) => isOnline),
      ...others.filter(({ isOnline }) => !isOnline),
    ];
  }, [members, userId]);

  return (
    <View style={styles.list}>
      {/* The floating SOS button is beside the controls, below this list. */}
      <BottomOverlapContext value={0}>
        <RowList
          emptyState={<EmptyState />}
          getKey={({ id }) => id}
          header={header}
          items={otherMembers}
          renderRow={(member) => <MemberRow member={member} />}
        />
      </BottomOverlapContext>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
});
