import type { ReactElement } from 'react';
import type { StackScreenProps } from '@/navigation/types';
import type { ReportDraft } from '@/utils/reportRules';

import { useState } from 'react';

import { QueryFallback } from '@/components/molecules/QueryFallback';
import { NoSitesMessage } from '@/components/organisms/NoSitesMessage';
import { RemovedRecordScreen } from '@/components/templates/RemovedRecordScreen';
import { ScrollBody } from '@/components/templates/ScrollBody';
import { StackScreen } from '@/components/templates/StackScreen';
import { useAccount } from '@/hooks/account/contexts';
import { useDrafts } from '@/hooks/drafts';
import { useGuardSite } from '@/hooks/shift';
import { useSitesQuery } from '@/hooks/sites';

import { FORM_TITLE, ReportForm } from './ReportForm';

function SavedDraftForm({ draftId }: { draftId: string }): ReactElement {
  const drafts = useDrafts();
  // Read once, so that the form stays on screen while it closes after Submit or Delete.
  const [draft] = useState(() => drafts.find(({ id }) => id === draftId));
  return draft ? <ReportForm initialDraft={draft} /> : <RemovedRecordScreen title={FORM_TITLE} />;
}

function NewDraftForm({ checkpointName }: { checkpointName?: string }): ReactElement {
  const { reports } = useAccount();
  const sitesQuery = useSitesQuery();
  const site = useGuardSite();
  const [draft, setDraft] = useState<ReportDraft>();
  if (site && !draft) {
    setDraft(reports.buildDraft(site.id, checkpointName ? `Issue at ${checkpointName}` : ''));
  }
  return draft ? (
    <ReportForm initialDraft={draft} />
  ) : (
    <StackScreen title={FORM_TITLE}>
      <ScrollBody>
        {sitesQuery.data ? <NoSitesMessage /> : <QueryFallback query={sitesQuery} />}
      </ScrollBody>
    </StackScreen>
  );
}

export function IncidentFormScreen({ route }: StackScreenProps<'IncidentForm'>): ReactElement {
  const { checkpointName, draftId } = route.params;
  return draftId ? (
    <SavedDraftForm draftId={draftId} key={draftId} />
  ) : (
    <NewDraftForm checkpointName={checkpointName} />
  );
}
