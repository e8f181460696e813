import type { ReactElement } from 'react';
import type { StackScreenProps } from '@/navigation/types';
import type { ReportDraft } from '@/utils/reportRules';

import { useState } from 'react';

import { SitesFallback } from '@/components/organisms/SitesFallback';
import { RemovedRecordScreen } from '@/components/templates/RemovedRecordScreen';
import { ScrollBody } from '@/components/templates/ScrollBody';
import { StackScreen } from '@/components/templates/StackScreen';
import { useAccount } from '@/hooks/account/contexts';
import { useDrafts } from '@/hooks/drafts';
import { useGuardSite } from '@/hooks/shift';

import { FORM_TITLE, ReportForm } from './ReportForm';

function SavedDraftForm({ draftId }: { draftId: string }): ReactElement {
  const drafts = useDrafts();
  // Read once, so that the form stays on screen while it closes after Submit or Delete.
  const [draft] = useState(() => drafts.find(({ id }) => id === draftId));
  return draft ? <ReportForm initialDraft={draft} /> : <RemovedRecordScreen title={FORM_TITLE} />;
}

function NewDraftForm({ checkpointName }: { checkpointName?: string }): ReactElement {
  const { reports } = useAccount();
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
        <SitesFallback />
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
