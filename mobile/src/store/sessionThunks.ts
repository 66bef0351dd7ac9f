import type { SignInResult } from '@nahar/shared/accounts/types';
import { endTokenSession, startTokenSession } from '../api/accessToken';
import { baseApi } from '../api/baseApi';
import { httpClient } from '../api/httpClient';
import { clearCachePartition } from '../api/offlineCache';
import { clearTokens, loadTokens } from '../services/token.service';
import type { RootState } from './rootReducer';
import { sessionExpired, sessionRevoked, signedIn, signedOut } from './sessionSlice';
import type { AppDispatch } from './store';

export function signIn({ user, accessToken, refreshToken }: SignInResult) {
  return async (dispatch: AppDispatch) => {
    await startTokenSession({ accessToken, refreshToken });
    dispatch(signedIn(user));
  };
}

/** Clears the account's data from the device at once, with or without a connection. */
export function signOut() {
  return async (dispatch: AppDispatch) => {
    endTokenSession();
    dispatch(signedOut());
    dispatch(baseApi.util.resetApiState());
    await Promise.all([dispatch(revokeSession()), clearCachePartition('catalogue')]);
  };
}

/** Reports a sign-out to the server. After a failure it stays pending until the next connection. */
export function revokeSession() {
  return async (dispatch: AppDispatch, getState: () => RootState) => {
    const isPending = () => getState().session.revocationPending;
    if (!isPending()) return;
    try {
      const tokens = await loadTokens();
      await httpClient.post('/auth/sign-out', { refreshToken: tokens?.refreshToken });
    } catch {
      return;
    }
    // A new sign-in may have replaced the tokens during the request.
    if (!isPending()) return;
    dispatch(sessionRevoked());
    await clearTokens();
  };
}

export function expireSession() {
  return (dispatch: AppDispatch) => {
    dispatch(sessionExpired());
    dispatch(baseApi.util.resetApiState());
  };
}
