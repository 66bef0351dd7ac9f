import { createSlice } from '@reduxjs/toolkit';

export const lessonProgressSlice = createSlice({ name: 'lessonProgress', initialState: {}, reducers: {} });
