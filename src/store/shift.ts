import type { PayloadAction } from '@reduxjs/toolkit';
import type { ShiftScan } from '@/utils/patrolProgress';

import { createSlice } from '@reduxjs/toolkit';

export interface GuardShift {
  endedAt: null | string;
  id: string;
  /** The site's interval when the shift started. */
  roundIntervalMinutes: null | number;
  /** Oldest first, sent or not. */
  scans: ShiftScan[];
  siteId: string;
  startedAt: string;
}

export interface ShiftState {
  /** The active shift, or else the last one. */
  latestShift: GuardShift | null;
  /** The site that the guard picked or last patrolled. */
  selectedSiteId: null | string;
}

const initialState: ShiftState = { latestShift: null, selectedSiteId: null };

export const shiftSlice = createSlice({
  initialState,
  name: 'shift',
  reducers: {
    addScans({ latestShift }, action: PayloadAction<{ scans: ShiftScan[]; shiftId: string }>) {
      if (latestShift?.id !== action.payload.shiftId) {
        return;
      }
      const knownIds = new Set(latestShift.scans.map((scan) => scan.id));
      const newScans = action.payload.scans.filter((scan) => !knownIds.has(scan.id));
      latestShift.scans.push(
        ...newScans.map(({ checkpointId, id, scannedAt }) => ({ checkpointId, id, scannedAt })),
      );
      latestShift.scans.sort((a, b) => Date.parse(a.scannedAt) - Date.parse(b.scannedAt));
    },
    removeScan({ latestShift }, action: PayloadAction<string>) {
      if (latestShift) {
        latestShift.scans = latestShift.scans.filter((scan) => scan.id !== action.payload);
      }
    },
    restoreShiftState: (_state, action: PayloadAction<ShiftState>) => action.payload,
    selectSite(state, action: PayloadAction<string>) {
      state.selectedSiteId = action.payload;
    },
    setLatestShift(state, action: PayloadAction<GuardShift | null>) {
      state.latestShift = action.payload;
      state.selectedSiteId = action.payload?.siteId ?? state.selectedSiteId;
    },
    setShiftEnd({ latestShift }, action: PayloadAction<string>) {
      if (latestShift) {
        latestShift.endedAt = action.payload;
      }
    },
  },
  selectors: {
    selectActiveShift: ({ latestShift }) => (latestShift?.endedAt ? null : latestShift),
  },
});

export const { addScans, removeScan, restoreShiftState, selectSite, setLatestShift, setShiftEnd } =
  shiftSlice.actions;
export const { selectActiveShift } = shiftSlice.selectors;
