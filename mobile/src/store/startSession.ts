import { resumeTokenSession, setSessionExpiryHandler } from '../api/accessToken';
import { setServerUrl } from '../config/serverUrl';
import { monitorConnection } from './monitorConnection';
import { selectIsSignedIn } from './sessionSlice';
import { expireSession } from './sessionThunks';
import { store } from './store';

/** Connects the store to the server. Runs once, after the stored state is loaded and before any screen. */
export function startSession(serverUrl: string): void {
  setServerUrl(serverUrl);
  setSessionExpiryHandler(() => store.dispatch(expireSession()));
  if (selectIsSignedIn(store.getState())) resumeTokenSession();
  monitorConnection();
}
