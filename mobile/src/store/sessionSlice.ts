import type { User } from '@nahar/shared/accounts/types';
import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { accountApi } from '../api/accountApi';

interface SessionState {
  user: User | null;
  /** The owner of the cart and checkout that an expired sign-in left on the device. */
  expiredUserId: string | null;
  /** False on a fresh install, until the user signs in or browses as a guest. */
  onboarded: boolean;
  /** A sign-out has not reached the server yet. */
  revocationPending: boolean;
  /** The address of push notifications for this sign-in. */
  pushToken: string | null;
}

const initialState: SessionState = {
  user: null,
  expiredUserId: null,
  onboarded: false,
  revocationPending: false,
  pushToken: null,
};

const { getUser, updateUser } = accountApi.endpoints;

function hasProfile({ user }: SessionState): boolean {
  return Boolean(user?.name && user.governorate);
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    onboardingCompleted(state) {
      state.onboarded = true;
    },
    signedIn: (_state, { payload: user }: PayloadAction<User>) => ({
      ...initialState,
      onboarded: true,
      user,
    }),
    signedOut: () => ({ ...initialState, onboarded: true, revocationPending: true }),
    sessionRevoked(state) {
      state.revocationPending = false;
    },
    sessionExpired: ({ user }) => ({ ...initialState, onboarded: true, expiredUserId: user?.id ?? null }),
    pushTokenIssued(state, { payload: token }: PayloadAction<string>) {
      state.pushToken = token;
    },
  },
  extraReducers(builder) {
    builder.addMatcher(isAnyOf(getUser.matchFulfilled, updateUser.matchFulfilled), (state, { payload }) => {
      if (state.user?.id === payload.id) state.user = payload;
    });
  },
  selectors: {
    selectUser: (state) => state.user,
    selectIsSignedIn: (state) => state.user !== null,
    selectHasProfile: hasProfile,
    selectStartsOnSignIn: (state) => (state.user ? !hasProfile(state) : !state.onboarded),
  },
});

export const { onboardingCompleted, signedIn, signedOut, sessionRevoked, sessionExpired, pushTokenIssued } =
  sessionSlice.actions;
export const { selectUser, selectIsSignedIn, selectHasProfile, selectStartsOnSignIn } =
  sessionSlice.selectors;
