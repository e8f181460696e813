import type { ReactElement } from 'react';
import type { UserFilter } from '@/data/users';

import { useNavigation } from '@react-navigation/native';
import SearchXIcon from 'lucide-react-native/icons/search-x';
import UsersIcon from 'lucide-react-native/icons/users';
import { useDeferredValue, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/assets/theme';
import { Chip } from '@/components/atoms/Chip';
import { EMAIL_INPUT_PROPS } from '@/components/molecules/FormField';
import { StateMessage } from '@/components/molecules/StateMessage';
import { TextField } from '@/components/molecules/TextField';
import { UserRow } from '@/components/molecules/UserRow';
import { RowList } from '@/components/organisms/RowList';
import { useUsersQuery } from '@/hooks/users';

import { DeletionRequestRows } from './DeletionRequestRows';

const FILTERS = {
  admins: { filter: { role: 'admin' }, label: 'Admins' },
  all: { filter: {}, label: 'Everyone' },
  deactivated: { filter: { status: 'deactivated' }, label: 'Deactivated' },
  guards: { filter: { role: 'guard' }, label: 'Guards' },
  invited: { filter: { status: 'invited' }, label: 'Invited' },
  secretaries: { filter: { role: 'secretary' }, label: 'Secretaries' },
} satisfies Record<string, { filter: UserFilter; label: string }>;

type FilterName = keyof typeof FILTERS;

const FILTER_ORDER: FilterName[] = [
  'all',
  'guards',
  'admins',
  'secretaries',
  'invited',
  'deactivated',
];

export function UserList(): ReactElement {
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const [filterName, setFilterName] = useState<FilterName>('all');
  const search = useDeferredValue(searchText.trim());
  const usersQuery = useUsersQuery({ ...FILTERS[filterName].filter, search });
  const isNarrowed = search !== '' || filterName !== 'all';

  function clearFilters(): void {
    setSearchText('');
    setFilterName('all');
  }

  return (
    <RowList
      emptyState={
        isNarrowed ? (
          <StateMessage
            action={{ label: 'Show everyone', onPress: clearFilters }}
            icon={SearchXIcon}
            isCompact
            message="Try another name or filter."
            title="Nobody matches"
          />
        ) : (
          <StateMessage
            icon={UsersIcon}
            isCompact
            message="Invite your guards and your client’s secretary."
            title="No users yet"
          />
        )
      }
      getKey={(user) => user.id}
      header={
        <>
          <TextField
            {...EMAIL_INPUT_PROPS}
            inputMode="search"
            label="Search"
            onChangeText={setSearchText}
            placeholder="Name or e-mail"
            value={searchText}
          />
          <ScrollView
            aria-label="Filter"
            contentContainerStyle={styles.chips}
            horizontal
            keyboardShouldPersistTaps="handled"
            role="radiogroup"
            showsHorizontalScrollIndicator={false}
            style={styles.chipScroller}
          >
            {FILTER_ORDER.map((name) => (
              <Chip
                isSelected={name === filterName}
                key={name}
                label={FILTERS[name].label}
                onPress={() => setFilterName(name)}
                role="radio"
              />
            ))}
          </ScrollView>
          {!isNarrowed && <DeletionRequestRows />}
        </>
      }
      isErrorCompact
      items={usersQuery.data}
      query={usersQuery}
      renderRow={(user) => (
        <UserRow
          onPress={() => navigation.navigate('UserDetail', { userId: user.id })}
          user={user}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  chips: { gap: spacing.small, paddingHorizontal: spacing.gutter },
  chipScroller: { marginHorizontal: -spacing.gutter },
});
