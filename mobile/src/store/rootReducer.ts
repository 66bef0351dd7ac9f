import { combineSlices, createAction, type UnknownAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';
import { baseApi } from '../api/baseApi';
import { cartSlice } from './cartSlice';
import { chatDraftsSlice } from './chatDraftsSlice';
import { checkoutSlice } from './checkoutSlice';
import { compareSlice } from './compareSlice';
import { connectionSlice } from './connectionSlice';
import { lessonProgressSlice } from './lessonProgressSlice';
import { plannerSlice } from './plannerSlice';
import { preferencesSlice } from './preferencesSlice';
import { recentSlice } from './recentSlice';
import { selectHasProfile, sessionSlice, signedIn, signedOut } from './sessionSlice';

/** Slices that belong to one account. A guest's carry over to the account that signs in. */
const ACCOUNT_SLICES = [
  cartSlice,
  checkoutSlice,
  compareSlice,
  recentSlice,
  lessonProgressSlice,
  plannerSlice,
  chatDraftsSlice,
] as const;

export const PERSISTED_SLICES = [sessionSlice, preferencesSlice, ...ACCOUNT_SLICES] as const;

const combinedReducer = combineSlices(baseApi, connectionSlice, ...PERSISTED_SLICES);

export type RootState = ReturnType<typeof combinedReducer>;

/** Another browser tab changed the persisted slices. */
export const storedStateReceived = createAction<Partial<RootState>>('storedStateReceived');

function isAccountChange({ session }: RootState, action: UnknownAction): boolean {
  // Before the profile is complete, as when a new user corrects the number, the data is still a guest's.
  // Deleting the account or signing out everywhere can expire the sign-in before its response arrives.
  if (signedOut.match(action)) return selectHasProfile({ session }) || session.expiredUserId !== null;
  if (!signedIn.match(action)) return false;
  const previousUserId = session.user?.id ?? session.expiredUserId;
  return previousUserId !== null && previousUserId !== action.payload.id;
}

function resetAccountSlices(state: RootState): RootState {
  const initialStates = ACCOUNT_SLICES.map((slice) => [slice.reducerPath, slice.getInitialState()]);
  return { ...state, ...Object.fromEntries(initialStates) };
}

export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  if (state && storedStateReceived.match(action))
    return copyWithStructuralSharing(state, { ...state, ...action.payload });
  return combinedReducer(state && isAccountChange(state, action) ? resetAccountSlices(state) : state, action);
}
