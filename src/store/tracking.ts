import type { PayloadAction } from '@reduxjs/toolkit';

import { createSlice } from '@reduxjs/toolkit';

/** `searching`: the shift has had no fix yet. `stale`: its last fix is over 2 minutes old. */
export type GpsStatus = 'denied' | 'good' | 'off' | 'searching' | 'stale';

const initialState: { gpsStatus: GpsStatus } = { gpsStatus: 'searching' };

export const trackingSlice = createSlice({
  initialState,
  name: 'tracking',
  reducers: {
    setGpsStatus(state, action: PayloadAction<GpsStatus>) {
      state.gpsStatus = action.payload;
    },
  },
});

export const { setGpsStatus } = trackingSlice.actions;
