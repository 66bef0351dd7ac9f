import { navigationRef } from '../../../navigation/navigationRef';
import { useAppDispatch } from '../../../store/hooks';
import { signOut } from '../../../store/sessionThunks';

/** Returns a function that signs out and closes every screen of the account. */
export function useSignOut(): () => void {
  const dispatch = useAppDispatch();
  return () => {
    void dispatch(signOut());
    navigationRef.resetRoot({ routes: [{ name: 'SignIn' }] });
  };
}
