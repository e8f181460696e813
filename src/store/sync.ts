import type { PayloadAction } from '@reduxjs/toolkit';

import { createSlice } from '@reduxjs/toolkit';

export const syncSlice = createSlice({
  initialState: { hasStorageError: false, isOnline: true },
  name: 'sync',
  reducers: {
    setOnline(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    setStorageError(state, action: PayloadAction<boolean>) {
      state.hasStorageError = action.payload;
    },
  },
});

export const { setOnline, setStorageError } = syncSlice.actions;
