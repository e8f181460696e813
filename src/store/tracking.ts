import { createSlice } from '@reduxjs/toolkit';

export const trackingSlice = createSlice({ initialState: {}, name: 'tracking', reducers: {} });
