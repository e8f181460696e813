import { createSlice } from '@reduxjs/toolkit';

export const sosSlice = createSlice({ initialState: {}, name: 'sos', reducers: {} });
