import { createSlice } from '@reduxjs/toolkit';

export const compareSlice = createSlice({ name: 'compare', initialState: {}, reducers: {} });
