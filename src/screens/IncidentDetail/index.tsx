import type { ReactElement } from 'react';
import type { StackScreenProps } from '@/navigation/types';

import ShareIcon from 'lucide-react-native/icons/share-2';

import { IconButton } from '@/components/atoms/IconButton';
import { QueryFallback } from '@/components/molecules/QueryFallback';
import { SavedDataNotice } from '@/components/molecules/SavedDataNotice';
import { SectionTitle } from '@/components/molecules/SectionTitle';
import { announceError } from '@/components/molecules/toast';
import { UploadStatus } from '@/components/organisms/UploadStatus';
import { RemovedRecordScreen } from '@/components/templates/RemovedRecordScreen';
import { ScrollBody } from '@/components/templates/ScrollBody';
import { StackScreen } from '@/components/templates/StackScreen';
import { getErrorCode } from '@/data/ApiError';
import { useAccount, useAdapters } from '@/hooks/account/contexts';
import { useIncidentQuery } from '@/hooks/incidents';

import { IncidentFields } from './IncidentFields';
import { IncidentMap } from './IncidentMap';
import { IncidentMedia } from './IncidentMedia';
import { IncidentSkeleton } from './IncidentSkeleton';
import { formatIncidentText } from './incidentText';
import { SignatureCard } from './SignatureCard';
import { StatusControls } from './StatusControls';
import { StatusTimeline } from './StatusTimeline';

export function IncidentDetailScreen({ route }: StackScreenProps<'IncidentDetail'>): ReactElement {
  const { incidentId } = route.params;
  const { role } = useAccount();
  const { sharing } = useAdapters();
  const query = useIncidentQuery(incidentId);
  const incident = query.data;

  if (getErrorCode(query.error) === 'not_found') {
    return <RemovedRecordScreen title="Incident" />;
  }
  if (!incident) {
    return (
      <StackScreen title="Incident">
        <ScrollBody>
          <QueryFallback query={query} skeleton={<IncidentSkeleton />} />
        </ScrollBody>
      </StackScreen>
    );
  }

  return (
    <StackScreen
      accessory={
        <IconButton
          icon={ShareIcon}
          label="Share incident"
          onPress={() => sharing.shareText(formatIncidentText(incident)).catch(announceError)}
        />
      }
      footer={
        role === 'admin' && incident.status !== 'closed' && <StatusControls incident={incident} />
      }
      title={`Incident ${incident.number}`}
    >
      <ScrollBody onRefresh={query.refetch}>
        <SavedDataNotice query={query} />
        <IncidentFields incident={incident} />
        {role === 'guard' && <UploadStatus incidentId={incidentId} />}
        <IncidentMedia incident={incident} />
        <SignatureCard incident={incident} />
        <SectionTitle title="Location" />
        <IncidentMap incident={incident} />
        <SectionTitle title="Status" />
        <StatusTimeline incident={incident} />
      </ScrollBody>
    </StackScreen>
  );
}
