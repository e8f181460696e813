import type { ReactElement } from 'react';
import type { StackScreenProps } from '@/navigation/types';

import PencilIcon from 'lucide-react-native/icons/pencil';
import { useState } from 'react';

import { IconButton } from '@/components/atoms/IconButton';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { RemovedRecordScreen } from '@/components/templates/RemovedRecordScreen';
import { StackScreen } from '@/components/templates/StackScreen';
import { useSite } from '@/hooks/sites';

import { SiteCheckpoints } from './SiteCheckpoints';
import { SiteCheckpointsFooter } from './SiteCheckpointsFooter';
import { SiteOverview } from './SiteOverview';
import { SitePeople } from './SitePeople';
import { SitePeopleFooter } from './SitePeopleFooter';

const SECTIONS = [
  { label: 'Checkpoints', value: 'checkpoints' },
  { label: 'People', value: 'people' },
] as const;

export function SiteScreen({ navigation, route }: StackScreenProps<'Site'>): ReactElement {
  const { siteId } = route.params;
  const site = useSite(siteId);
  const [section, setSection] = useState<'checkpoints' | 'people'>('checkpoints');

  if (!site) {
    return <RemovedRecordScreen title="Site" />;
  }

  const header = (
    <>
      <SiteOverview site={site} />
      <SegmentedControl label="Section" onChange={setSection} options={SECTIONS} value={section} />
    </>
  );

  return (
    <StackScreen
      accessory={
        <IconButton
          icon={PencilIcon}
          label="Edit site"
          onPress={() => navigation.navigate('SiteForm', { site })}
        />
      }
      footer={
        section === 'checkpoints' ? (
          <SiteCheckpointsFooter site={site} />
        ) : (
          <SitePeopleFooter siteId={siteId} />
        )
      }
      title={site.name}
    >
      {section === 'checkpoints' ? (
        <SiteCheckpoints header={header} siteId={siteId} />
      ) : (
        <SitePeople header={header} siteId={siteId} />
      )}
    </StackScreen>
  );
}
