import type { ReactElement } from 'react';

import { SitesFallback } from '@/components/organisms/SitesFallback';
import { ScrollBody } from '@/components/templates/ScrollBody';
import { TabScreen } from '@/components/templates/TabScreen';
import { useGuardSite } from '@/hooks/shift';
import { useSitesQuery } from '@/hooks/sites';

import { SitePatrol } from './SitePatrol';

export function PatrolTab(): ReactElement {
  const sitesQuery = useSitesQuery();
  const site = useGuardSite();
  if (site) {
    return <SitePatrol site={site} />;
  }
  return (
    <TabScreen title="Patrol">
      <ScrollBody onRefresh={sitesQuery.refetch}>
        <SitesFallback />
      </ScrollBody>
    </TabScreen>
  );
}
