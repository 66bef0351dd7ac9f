import { createSlice } from '@reduxjs/toolkit';

export const recentSlice = createSlice({ name: 'recent', initialState: {}, reducers: {} });
