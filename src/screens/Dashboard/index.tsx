import type { ReactElement } from 'react';

import { NoSitesMessage } from '@/components/organisms/NoSitesMessage';
import { SiteList } from '@/components/organisms/SiteList';
import { ScrollBody } from '@/components/templates/ScrollBody';
import { TabScreen } from '@/components/templates/TabScreen';
import { useSitesQuery } from '@/hooks/sites';

export function DashboardTab(): ReactElement {
  const sitesQuery = useSitesQuery();
  return (
    <TabScreen title="Dashboard">
      {sitesQuery.data?.length === 0 ? (
        <ScrollBody onRefresh={sitesQuery.refetch}>
          <NoSitesMessage />
        </ScrollBody>
      ) : (
        <SiteList />
      )}
    </TabScreen>
  );
}
