import { use, useEffect, useEffectEvent } from 'react';
import { PushGatewayContext } from '../services/pushGateway';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectPushPermission } from '../store/preferencesSlice';
import { registerForPush } from '../store/registerForPush';
import { useIsOnline } from './useConnection';
import { useCurrentUser } from './useCurrentUser';

/** Once push is allowed, renews the registration at each launch, sign-in and return of the connection. */
export function usePushRegistration(): void {
  const dispatch = useAppDispatch();
  const pushGateway = use(PushGatewayContext);
  const permission = useAppSelector(selectPushPermission);
  const userId = useCurrentUser()?.id;
  const isOnline = useIsOnline();

  const renewRegistration = useEffectEvent(() => {
    if (pushGateway && permission === 'granted') void dispatch(registerForPush(pushGateway));
  });

  useEffect(() => {
    if (userId && isOnline) renewRegistration();
  }, [userId, isOnline]);
}
