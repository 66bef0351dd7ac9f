import type { User } from '@nahar/shared/accounts/types';
import { useAppSelector } from '../store/hooks';
import { selectUser } from '../store/sessionSlice';

/** Returns null for a guest. */
export function useCurrentUser(): User | null {
  return useAppSelector(selectUser);
}
