import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import PlusIcon from 'lucide-react-native/icons/plus';
import UserPlusIcon from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { Button } from '@/components/atoms/Button';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { TabScreen } from '@/components/templates/TabScreen';
import { useDeletionRequestsQuery } from '@/hooks/deletionRequests';
import { useSitesQuery } from '@/hooks/sites';
import { formatCount } from '@/utils/textFormats';

import { SiteList } from './SiteList';
import { UserList } from './UserList';

export function ManageTab(): ReactElement {
  const navigation = useNavigation();
  const hasSites = Boolean(useSitesQuery().data?.length);
  const requestCount = useDeletionRequestsQuery({ state: 'open' }).data?.length ?? 0;
  const [section, setSection] = useState<'sites' | 'users'>('sites');
  const sections = [
    { label: 'Sites', value: 'sites' },
    {
      label: requestCount > 0 ? `Users, ${formatCount(requestCount, 'request')}` : 'Users',
      value: 'users',
    },
  ] as const;

  return (
    <TabScreen
      footer={
        section === 'sites' ? (
          hasSites && (
            <Button
              icon={PlusIcon}
              label="Create site"
              onPress={() => navigation.navigate('SiteForm', {})}
            />
          )
        ) : (
          <Button
            icon={UserPlusIcon}
            label="Invite someone"
            onPress={() => navigation.navigate('InviteUser', {})}
          />
        )
      }
      title="Manage"
    >
      <View style={styles.sections}>
        <SegmentedControl
          label="Section"
          onChange={setSection}
          options={sections}
          value={section}
        />
      </View>
      {section === 'sites' ? <SiteList /> : <UserList />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  sections: { paddingBottom: spacing.medium, paddingHorizontal: spacing.gutter },
});
