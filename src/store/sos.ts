import type { PayloadAction } from '@reduxjs/toolkit';

import { createSlice } from '@reduxjs/toolkit';

import { setSessionExpired } from './session';

export interface OpenSos {
  id: string;
  /** False for an SOS that the guard raised on another phone: this one shows it and stays silent. */
  isRaisedHere: boolean;
  /** When the server received it. Null while it is queued. */
  sentAt: null | string;
  shiftId: null | string;
  siteId: null | string;
  startedAt: string;
}

interface SosState {
  /** True from the start of a call until the app is in front again. */
  isAlarmPaused: boolean;
  /** A guard whose session has expired can move the overlay aside to sign in. */
  isOverlayMinimized: boolean;
  isTestingAlarm: boolean;
  openSos: null | OpenSos;
}

const initialState: SosState = {
  isAlarmPaused: false,
  isOverlayMinimized: false,
  isTestingAlarm: false,
  openSos: null,
};

export const sosSlice = createSlice({
  extraReducers(builder) {
    builder.addCase(setSessionExpired, (state, { payload: isExpired }) => {
      state.isOverlayMinimized &&= isExpired;
    });
  },
  initialState,
  name: 'sos',
  reducers: {
    setAlarmPaused(state, action: PayloadAction<boolean>) {
      state.isAlarmPaused = action.payload;
    },
    setOpenSos: (_state, action: PayloadAction<null | OpenSos>) => ({
      ...initialState,
      openSos: action.payload,
    }),
    setOverlayMinimized(state, action: PayloadAction<boolean>) {
      state.isOverlayMinimized = action.payload;
    },
    setSosSent({ openSos }, action: PayloadAction<{ id: string; sentAt: string }>) {
      if (openSos?.id === action.payload.id) {
        openSos.sentAt = action.payload.sentAt;
      }
    },
    setTestingAlarm(state, action: PayloadAction<boolean>) {
      state.isTestingAlarm = action.payload;
    },
  },
  selectors: {
    selectHasOpenSos: (state) => state.openSos !== null,
    selectIsAlarmRinging: ({ isAlarmPaused, isTestingAlarm, openSos }) =>
      openSos ? openSos.isRaisedHere && !isAlarmPaused : isTestingAlarm,
    selectIsOverlayVisible: (state) => state.openSos !== null && !state.isOverlayMinimized,
    selectIsRaisedHere: (state) => state.openSos?.isRaisedHere ?? false,
    selectOpenSos: (state) => state.openSos,
  },
});

export const { setAlarmPaused, setOpenSos, setOverlayMinimized, setSosSent, setTestingAlarm } =
  sosSlice.actions;
export const {
  selectHasOpenSos,
  selectIsAlarmRinging,
  selectIsOverlayVisible,
  selectIsRaisedHere,
  selectOpenSos,
} = sosSlice.selectors;
