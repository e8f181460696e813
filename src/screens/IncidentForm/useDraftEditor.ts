import type { ReportDraft } from '@/utils/reportRules';

import { useEffect, useEffectEvent, useState } from 'react';

import { useAccount, useAccountState } from '@/hooks/account/contexts';

const FIRST_FIX_TIMEOUT_MS = 30_000;

export interface DraftEditor {
  draft: ReportDraft;
  /** False until the first change of a new report. */
  isStored: boolean;
  saveChanges: (changes: Partial<ReportDraft>) => void;
}

/** Follows one draft. A new one takes the first fix after the form opens, which is not a change. */
export function useDraftEditor(initialDraft: ReportDraft): DraftEditor {
  const { adapters, location, reports } = useAccount();
  const storedDraft = useAccountState((state) => state.drafts.byId[initialDraft.id]);
  const [unsavedDraft, setUnsavedDraft] = useState(initialDraft);
  const [isNew] = useState(!storedDraft);
  const draft = storedDraft ?? unsavedDraft;

  function saveChanges(changes: Partial<ReportDraft>): void {
    void reports.updateDraft(draft, changes);
  }

  const applyPosition = useEffectEvent((position: ReportDraft['position']) =>
    storedDraft ? saveChanges({ position }) : setUnsavedDraft({ ...unsavedDraft, position }),
  );
  useEffect(() => {
    let isMounted = true;
    async function readFirstFix(): Promise<void> {
      if (isNew && (await adapters.permissions.isGranted('location'))) {
        const fix = await location.waitForFix(FIRST_FIX_TIMEOUT_MS);
        if (fix && isMounted) {
          applyPosition(fix);
        }
      }
    }
    void readFirstFix();
    return () => {
      isMounted = false;
    };
  }, [adapters, isNew, location]);

  return { draft, isStored: Boolean(storedDraft), saveChanges };
}
