import { use, useCallback } from 'react';
import { PushGatewayContext } from '../services/pushGateway';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectPushPermission } from '../store/preferencesSlice';
import { registerForPush } from '../store/registerForPush';

/** Returns a function that asks for permission to send push notifications, unless it was asked before. */
export function usePushPermission(): () => void {
  const dispatch = useAppDispatch();
  const pushGateway = use(PushGatewayContext);
  const permission = useAppSelector(selectPushPermission);

  return useCallback(() => {
    if (pushGateway && permission === 'undetermined') void dispatch(registerForPush(pushGateway));
  }, [dispatch, permission, pushGateway]);
}
