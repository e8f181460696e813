import type { PayloadAction } from '@reduxjs/toolkit';

import { createSlice } from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  // An expired session shows the sign-in screen, and keeps the shift and the unsent items.
  initialState: { isExpired: false },
  name: 'session',
  reducers: {
    setSessionExpired(state, action: PayloadAction<boolean>) {
      state.isExpired = action.payload;
    },
  },
});

export const { setSessionExpired } = sessionSlice.actions;
