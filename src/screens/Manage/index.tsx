import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import PlusIcon from 'lucide-react-native/icons/plus';

import { Button } from '@/components/atoms/Button';
import { SiteList } from '@/components/organisms/SiteList';
import { TabScreen } from '@/components/templates/TabScreen';
import { useSitesQuery } from '@/hooks/sites';

export function ManageTab(): ReactElement {
  const navigation = useNavigation();
  const hasSites = Boolean(useSitesQuery().data?.length);
  return (
    <TabScreen
      footer={
        hasSites && (
          <Button
            icon={PlusIcon}
            label="Create site"
            onPress={() => navigation.navigate('SiteForm', {})}
          />
        )
      }
      title="Manage"
    >
      <SiteList />
    </TabScreen>
  );
}
