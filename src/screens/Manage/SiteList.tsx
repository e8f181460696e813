import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import Building2Icon from 'lucide-react-native/icons/building-2';

import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { NoSitesMessage } from '@/components/organisms/NoSitesMessage';
import { RowList } from '@/components/organisms/RowList';
import { useSitesQuery } from '@/hooks/sites';
import { formatSiteStaff } from '@/utils/textFormats';

export function SiteList(): ReactElement {
  const navigation = useNavigation();
  const sitesQuery = useSitesQuery();
  return (
    <RowList
      emptyState={<NoSitesMessage />}
      getKey={(site) => site.id}
      items={sitesQuery.data}
      query={sitesQuery}
      renderRow={(site) => (
        <ListRow
          leading={<IconTile icon={Building2Icon} />}
          onPress={() => navigation.navigate('Site', { siteId: site.id })}
          subtitle={formatSiteStaff(site)}
          title={site.name}
        />
      )}
    />
  );
}
