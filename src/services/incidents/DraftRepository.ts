import type { AccountCore } from '@/services/account/AccountCore';
import type { ReportDraft } from '@/utils/reportRules';

import { removeDraft, setDraft, setSaveStatus } from '@/store/drafts';

const KEY_PREFIX = 'draft/';

/** Keeps one account's drafts in the store and in storage, one key each. */
export class DraftRepository {
  private readonly removedIds = new Set<string>();

  constructor(private readonly core: AccountCore) {}

  async restore(): Promise<void> {
    const { storage, store } = this.core;
    for (const draft of await storage.readValues<ReportDraft>(KEY_PREFIX)) {
      store.dispatch(setDraft(draft));
      store.dispatch(setSaveStatus({ id: draft.id, status: 'saved' }));
    }
  }

  getDraft(id: string): ReportDraft | undefined {
    return this.core.store.getState().drafts.byId[id];
  }

  getDrafts(): ReportDraft[] {
    return Object.values(this.core.store.getState().drafts.byId);
  }

  isRemoved(id: string): boolean {
    return this.removedIds.has(id);
  }

  /** Resolves to whether the write succeeded. The store holds the draft either way. */
  async saveDraft(draft: ReportDraft): Promise<boolean> {
    const { clock, storage, store } = this.core;
    const savedDraft = { ...draft, updatedAt: clock.getIsoTime() };
    store.dispatch(setDraft(savedDraft));
    const isSaved = await storage.writeValue(KEY_PREFIX + draft.id, savedDraft);
    store.dispatch(setSaveStatus({ id: draft.id, status: isSaved ? 'saved' : 'failed' }));
    return isSaved;
  }

  /** Removes the draft from the store alone, so that it returns at the next launch. */
  hideDraft(id: string): void {
    this.removedIds.add(id);
    this.core.store.dispatch(removeDraft(id));
  }

  async deleteDraft(id: string): Promise<boolean> {
    this.hideDraft(id);
    return this.core.storage.removeValues([KEY_PREFIX + id]);
  }
}
