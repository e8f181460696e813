import type { ReactElement } from 'react';

import { useState } from 'react';

import { SitePicker } from '@/components/organisms/SitePicker';
import { SitesFallback } from '@/components/organisms/SitesFallback';
import { ScrollBody } from '@/components/templates/ScrollBody';
import { TabScreen } from '@/components/templates/TabScreen';
import { useSite, useSitesQuery } from '@/hooks/sites';

import { AlertSetupNotices } from './AlertSetupNotices';
import { AttentionSection } from './AttentionSection';
import { GuardsOnShift, GuardsOnShiftSkeleton } from './GuardsOnShift';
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
              <AlertSetupNotices />
              <GuardsOnShift siteId={siteId} />
            </>
          }
          siteId={siteId}
        />
      ) : (
        <ScrollBody onRefresh={sitesQuery.refetch}>
          <OpenSosCards />
          {/* A phone that was offline can still send an alert for a deleted site. */}
          <AttentionSection siteId={undefined} />
          <SitesFallback skeleton={<GuardsOnShiftSkeleton />} />
        </ScrollBody>
      )}
    </TabScreen>
  );
}
