import type { PayloadAction } from '@reduxjs/toolkit';

import { createSlice } from '@reduxjs/toolkit';

export const alertsSlice = createSlice({
  // On duty, an admin's Android phone stays connected while the app is closed.
  initialState: { isOnDuty: true },
  name: 'alerts',
  reducers: {
    setOnDuty(state, action: PayloadAction<boolean>) {
      state.isOnDuty = action.payload;
    },
  },
});

export const { setOnDuty } = alertsSlice.actions;
