import type { PayloadAction } from '@reduxjs/toolkit';
import type { ReportDraft } from '@/utils/reportRules';

import { createSlice } from '@reduxjs/toolkit';

export type DraftSaveStatus = 'failed' | 'saved';

interface DraftsState {
  /** A submitted report stays here until the server accepts it, so that it can return to draft. */
  byId: Record<string, ReportDraft>;
  /** The outcome of each draft's last finished write. */
  saveStatusById: Record<string, DraftSaveStatus>;
  /** The upload in flight. `fraction` is from 0 to 1. */
  uploadProgress: null | { attachmentId: string; fraction: number };
}

const initialState: DraftsState = { byId: {}, saveStatusById: {}, uploadProgress: null };

function omitKey<Value>(values: Record<string, Value>, omittedKey: string): Record<string, Value> {
  return Object.fromEntries(Object.entries(values).filter(([key]) => key !== omittedKey));
}

export const draftsSlice = createSlice({
  initialState,
  name: 'drafts',
  reducers: {
    removeDraft(state, { payload: id }: PayloadAction<string>) {
      state.byId = omitKey(state.byId, id);
      state.saveStatusById = omitKey(state.saveStatusById, id);
    },
    setDraft(state, { payload: draft }: PayloadAction<ReportDraft>) {
      state.byId[draft.id] = draft;
    },
    setSaveStatus(state, { payload }: PayloadAction<{ id: string; status: DraftSaveStatus }>) {
      state.saveStatusById[payload.id] = payload.status;
    },
    setUploadProgress(state, action: PayloadAction<DraftsState['uploadProgress']>) {
      state.uploadProgress = action.payload;
    },
  },
});

export const { removeDraft, setDraft, setSaveStatus, setUploadProgress } = draftsSlice.actions;
