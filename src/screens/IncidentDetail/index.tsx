import type { ReactElement } from 'react';
import type { StackScreenProps } from '@/navigation/types';

import { QueryFallback } from '@/components/molecules/QueryFallback';
import { SavedDataNotice } from '@/components/molecules/SavedDataNotice';
import { SectionTitle } from '@/components/molecules/SectionTitle';
import { SharePdfButton } from '@/components/organisms/SharePdfButton';
import { UploadStatus } from '@/components/organisms/UploadStatus';
import { RemovedRecordScreen } from '@/components/templates/RemovedRecordScreen';
import { ScrollBody } from '@/components/templates/ScrollBody';
import { StackScreen } from '@/components/templates/StackScreen';
import { getErrorCode } from '@/data/ApiError';
import { defineIncidentPdf } from '@/data/documents';
import { useAccount } from '@/hooks/account/contexts';
import { useIncidentQuery } from '@/hooks/incidents';

import { IncidentFields } from './IncidentFields';
import { IncidentMap } from './IncidentMap';
import { IncidentMedia } from './IncidentMedia';
import { IncidentSkeleton } from './IncidentSkeleton';
import { SignatureCard } from './SignatureCard';
import { StatusControls } from './StatusControls';
import { StatusTimeline } from './StatusTimeline';

export function IncidentDetailScreen({ route }: StackScreenProps<'IncidentDetail'>): ReactElement {
  const { incidentId } = route.params;
  const { role } = useAccount();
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
      accessory={<SharePdfButton label="Share incident" source={defineIncidentPdf(incident)} />}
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
