import type { ReactElement } from 'react';

import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';

import { Chip } from '@/components/atoms/Chip';
import { OptionSheet } from '@/components/organisms/OptionSheet';
import { useSitesQuery } from '@/hooks/sites';

interface Props {
  /** Adds "All sites", whose value is undefined. */
  hasAllOption?: boolean;
  onChange: (siteId: string | undefined) => void;
  siteId: string | undefined;
}

/** A chip that opens the user's sites. It shows nothing when there is only one. */
export function SitePicker({ hasAllOption, onChange, siteId }: Props): null | ReactElement {
  const sites = useSitesQuery().data ?? [];
  const [isOpen, setIsOpen] = useState(false);
  if (sites.length < 2) {
    return null;
  }
  const options = [
    ...(hasAllOption ? [{ label: 'All sites', value: undefined }] : []),
    ...sites.map(({ id, name }) => ({ label: name, value: id })),
  ];
  return (
    <>
      <Chip
        icon={ChevronDownIcon}
        label={options.find(({ value }) => value === siteId)?.label ?? 'Site'}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
        options={options}
        title="Site"
        value={siteId}
      />
    </>
  );
}
