import type { ReactElement } from 'react';

import { useState } from 'react';

import { SitePicker } from '@/components/organisms/SitePicker';
import { SitesFallback } from '@/components/organisms/SitesFallback';
import { ScrollBody } from '@/components/templates/ScrollBody';
import { TabScreen } from '@/components/templates/TabScreen';
import { useSite, useSitesQuery } from '@/hooks/sites';

import { ShareReportButton } from './ShareReportButton';
import { SiteSummary } from './SiteSummary';

export function SummaryTab(): ReactElement {
  const sitesQuery = useSitesQuery();
  const [pickedSiteId, setPickedSiteId] = useState<string>();
  const [pickedNight, setPickedNight] = useState<string>();
  const site = useSite(pickedSiteId) ?? sitesQuery.data?.[0];
  const hasSitePicker = (sitesQuery.data?.length ?? 0) > 1;

  return (
    <TabScreen
      accessory={
        <>
          <SitePicker label="Site" onChange={setPickedSiteId} siteId={site?.id} />
          {site && <ShareReportButton pickedNight={pickedNight} siteId={site.id} />}
        </>
      }
      overline={site?.name}
      title={hasSitePicker ? 'Summary' : 'Night summary'}
    >
      {site ? (
        <SiteSummary
          key={site.id}
          onPickNight={setPickedNight}
          pickedNight={pickedNight}
          site={site}
        />
      ) : (
        <ScrollBody onRefresh={sitesQuery.refetch}>
          <SitesFallback />
        </ScrollBody>
      )}
    </TabScreen>
  );
}
