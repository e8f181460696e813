import type { ReactElement } from 'react';

import { useState } from 'react';

import { QueryFallback } from '@/components/molecules/QueryFallback';
import { NoSitesMessage } from '@/components/organisms/NoSitesMessage';
import { SitePicker } from '@/components/organisms/SitePicker';
import { ScrollBody } from '@/components/templates/ScrollBody';
import { TabScreen } from '@/components/templates/TabScreen';
import { useSite, useSitesQuery } from '@/hooks/sites';

import { AttentionSection } from './AttentionSection';
import { GuardsOnShift } from './GuardsOnShift';
import { IncidentFeed } from './IncidentFeed';
import { OpenSosCards } from './OpenSosCards';

export function DashboardTab(): ReactElement {
  const sitesQuery = useSitesQuery();
  const [pickedSiteId, setPickedSiteId] = useState<string>();
  const siteId = useSite(pickedSiteId)?.id;

  return (
    <TabScreen
      accessory={<SitePicker hasAllOption onChange={setPickedSiteId} siteId={siteId} />}
      showsOwnSos
      title="Dashboard"
    >
      {sitesQuery.data?.length ? (
        <IncidentFeed
          header={
            <>
              <OpenSosCards />
              <AttentionSection siteId={siteId} />
              <GuardsOnShift siteId={siteId} />
            </>
          }
          siteId={siteId}
        />
      ) : (
        <ScrollBody onRefresh={sitesQuery.refetch}>
          <OpenSosCards />
          {sitesQuery.data ? <NoSitesMessage /> : <QueryFallback query={sitesQuery} />}
        </ScrollBody>
      )}
    </TabScreen>
  );
}
