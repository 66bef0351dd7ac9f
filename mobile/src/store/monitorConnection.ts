import { setupListeners } from '@reduxjs/toolkit/query/react';
import { AppState } from 'react-native';
import { connectSocket, disconnectSocket, subscribeToSocketEvent } from '../api/socket';
import { monitorReachability, probeServer } from '../services/network.service';
import { reachabilityChanged, selectIsOnline, socketStateChanged } from './connectionSlice';
import { selectIsSignedIn, selectUser } from './sessionSlice';
import { revokeSession } from './sessionThunks';
import { store } from './store';

function syncSocket() {
  const state = store.getState();
  if (selectIsSignedIn(state) && selectIsOnline(state)) connectSocket();
  else disconnectSocket();
}

function monitorNetwork(refetchQueries: () => void) {
  monitorReachability((online) => {
    if (online) void store.dispatch(revokeSession());
    if (online === selectIsOnline(store.getState())) return;
    store.dispatch(reachabilityChanged(online));
    syncSocket();
    if (online) refetchQueries();
  });
}

function monitorSocket(refetchQueries: () => void) {
  let mayHaveMissedEvents = false;
  subscribeToSocketEvent('connect', () => {
    store.dispatch(socketStateChanged(true));
    if (mayHaveMissedEvents) refetchQueries();
  });
  subscribeToSocketEvent('sync:required', refetchQueries);
  subscribeToSocketEvent('connect_error', () => {
    mayHaveMissedEvents = true;
    probeServer();
  });
  subscribeToSocketEvent('disconnect', () => {
    mayHaveMissedEvents = true;
    store.dispatch(socketStateChanged(false));
  });
}

function monitorUser(refetchQueries: () => void) {
  let previousUserId = selectUser(store.getState())?.id;
  store.subscribe(() => {
    const userId = selectUser(store.getState())?.id;
    if (userId === previousUserId) return;
    previousUserId = userId;
    disconnectSocket();
    syncSocket();
    if (userId) refetchQueries();
  });
}

/** Keeps the socket connected while a user is signed in, and refetches whenever data may have changed unseen. */
export function monitorConnection(): void {
  setupListeners(store.dispatch, (dispatch, { onFocus, onFocusLost, onOnline }) => {
    const refetchQueries = () => dispatch(onOnline());
    monitorNetwork(refetchQueries);
    monitorSocket(refetchQueries);
    monitorUser(refetchQueries);
    const subscription = AppState.addEventListener('change', (status) => {
      const isActive = status === 'active';
      dispatch(isActive ? onFocus() : onFocusLost());
      if (isActive) syncSocket();
    });
    return () => subscription.remove();
  });
  syncSocket();
}
