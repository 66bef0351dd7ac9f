import { accountApi } from '../api/accountApi';
import type { PushGateway } from '../services/pushGateway';
import { createUuid } from '../utils/createUuid';
import { pushPermissionAnswered } from './preferencesSlice';
import type { RootState } from './rootReducer';
import { pushTokenIssued } from './sessionSlice';
import type { AppDispatch } from './store';

/** Registers this sign-in's push token with the gateway and the server. Resolves to whether push is allowed. */
export function registerForPush(pushGateway: PushGateway) {
  return async (dispatch: AppDispatch, getState: () => RootState): Promise<boolean> => {
    const token = getState().session.pushToken ?? createUuid();
    dispatch(pushTokenIssued(token));
    try {
      const granted = await pushGateway.register(token);
      dispatch(pushPermissionAnswered(granted));
      if (granted) await dispatch(accountApi.endpoints.registerPushToken.initiate(token, { track: false }));
      return granted;
    } catch {
      // A gateway failure is not a denial, so the stored permission stays and registration is tried again.
      return false;
    }
  };
}
