import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { online: true, socketConnected: false },
  reducers: {
    reachabilityChanged(state, { payload }: PayloadAction<boolean>) {
      state.online = payload;
    },
    socketStateChanged(state, { payload }: PayloadAction<boolean>) {
      state.socketConnected = payload;
    },
  },
  selectors: {
    selectIsOnline: (state) => state.online,
    selectIsLive: (state) => state.online && state.socketConnected,
  },
});

export const { reachabilityChanged, socketStateChanged } = connectionSlice.actions;
export const { selectIsOnline, selectIsLive } = connectionSlice.selectors;
