import type { PayloadAction } from '@reduxjs/toolkit';

import { createSlice } from '@reduxjs/toolkit';

export interface OpenSos {
  id: string;
  /** False for an SOS that the guard raised on another phone: this one shows it and stays silent. */
  isRaisedHere: boolean;
  siteId: null | string;
  startedAt: string;
}

interface SosState {
  /** True from the start of a call until the app is in front again. */
  isAlarmPaused: boolean;
  isTestingAlarm: boolean;
  openSos: null | OpenSos;
}

const initialState: SosState = { isAlarmPaused: false, isTestingAlarm: false, openSos: null };

export const sosSlice = createSlice({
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
    setTestingAlarm(state, action: PayloadAction<boolean>) {
      state.isTestingAlarm = action.payload;
    },
  },
  selectors: {
    selectHasOpenSos: (state) => state.openSos !== null,
    selectIsAlarmRinging: ({ isAlarmPaused, isTestingAlarm, openSos }) =>
      openSos ? openSos.isRaisedHere && !isAlarmPaused : isTestingAlarm,
    selectOpenSos: (state) => state.openSos,
  },
});

export const { setAlarmPaused, setOpenSos, setTestingAlarm } = sosSlice.actions;
export const { selectHasOpenSos, selectIsAlarmRinging, selectOpenSos } = sosSlice.selectors;
