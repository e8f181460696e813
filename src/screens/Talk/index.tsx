import type { ReactElement } from 'react';

import { useState } from 'react';

import { SitesFallback } from '@/components/organisms/SitesFallback';
import { ScrollBody } from '@/components/templates/ScrollBody';
import { TabScreen } from '@/components/templates/TabScreen';
import { useActiveShift, useGuardSite } from '@/hooks/shift';
import { useSite, useSitesQuery } from '@/hooks/sites';

import { SiteChannel } from './SiteChannel';

export function TalkTab(): ReactElement {
  const sitesQuery = useSitesQuery();
  const isOnShift = Boolean(useActiveShift());
  const [pickedSiteId, setPickedSiteId] = useState<string>();
  const pickedSite = useSite(isOnShift ? undefined : pickedSiteId);
  // For the other roles this is their first site.
  const defaultSite = useGuardSite();
  const site = pickedSite ?? defaultSite;

  if (site) {
    const canPickSite = !isOnShift && (sitesQuery.data?.length ?? 0) > 1;
    return <SiteChannel onPickSite={canPickSite ? setPickedSiteId : undefined} site={site} />;
  }
  return (
    <TabScreen title="Quick talk">
      <ScrollBody onRefresh={sitesQuery.refetch}>
        <SitesFallback />
      </ScrollBody>
    </TabScreen>
  );
}
