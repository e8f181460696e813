import type { ReactElement } from 'react';

import { FilterChip } from '@/components/organisms/FilterChip';
import { useSitesQuery } from '@/hooks/sites';

interface Props {
  /** Adds "All sites", whose value is undefined. */
  hasAllOption?: boolean;
  /** Replaces the site's name on the chip, for a screen that names the site elsewhere. */
  label?: string;
  onChange: (siteId: string | undefined) => void;
  siteId: string | undefined;
}

/** A chip that opens the user's sites. It shows nothing when there is only one. */
export function SitePicker({ hasAllOption, label, onChange, siteId }: Props): null | ReactElement {
  const sites = useSitesQuery().data ?? [];
  if (sites.length < 2) {
    return null;
  }
  const options = [
    ...(hasAllOption ? [{ label: 'All sites', value: undefined }] : []),
    ...sites.map(({ id, name }) => ({ label: name, value: id })),
  ];
  return (
    <FilterChip label={label} onChange={onChange} options={options} title="Site" value={siteId} />
  );
}
