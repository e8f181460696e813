import { createSlice } from '@reduxjs/toolkit';

export const alertsSlice = createSlice({ initialState: {}, name: 'alerts', reducers: {} });
