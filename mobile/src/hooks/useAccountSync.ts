import { accountApi, useGetUserQuery } from '../api/accountApi';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectIsSignedIn } from '../store/sessionSlice';
import { useSocketEvent } from './useSocketEvent';

/** Keeps the stored user, with its role, and the store memberships up to date. */
export function useAccountSync(): void {
  const dispatch = useAppDispatch();
  useGetUserQuery(undefined, { skip: !useAppSelector(selectIsSignedIn) });
  useSocketEvent('account:changed', () => dispatch(accountApi.util.invalidateTags(['User', 'Membership'])));
}
