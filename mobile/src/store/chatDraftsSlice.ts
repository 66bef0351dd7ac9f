import { createSlice } from '@reduxjs/toolkit';

export const chatDraftsSlice = createSlice({ name: 'chatDrafts', initialState: {}, reducers: {} });
