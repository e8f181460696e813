import { createSlice } from '@reduxjs/toolkit';

export const draftsSlice = createSlice({ initialState: {}, name: 'drafts', reducers: {} });
