import type { ReactElement } from 'react';

import { QueryFallback } from '@/components/molecules/QueryFallback';
import { NoSitesMessage } from '@/components/organisms/NoSitesMessage';
import { useSitesQuery } from '@/hooks/sites';

interface Props {
  skeleton?: ReactElement;
}

/** What a screen shows while it has no site: the sites are loading, failed to load, or are none. */
export function SitesFallback({ skeleton }: Props): ReactElement {
  const sitesQuery = useSitesQuery();
  return sitesQuery.data ? (
    <NoSitesMessage />
  ) : (
    <QueryFallback query={sitesQuery} skeleton={skeleton} />
  );
}
