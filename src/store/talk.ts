import { createSlice } from '@reduxjs/toolkit';

export const talkSlice = createSlice({ initialState: {}, name: 'talk', reducers: {} });
