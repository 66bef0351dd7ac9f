import { AppState, Platform } from 'react-native';
import { resumeTokenSession, setSessionExpiryHandler } from '../api/accessToken';
import { setServerUrl } from '../config/serverUrl';
import { monitorConnection } from './monitorConnection';
import { selectIsSignedIn } from './sessionSlice';
import { expireSession } from './sessionThunks';
import { persistor, store } from './store';
import { syncBrowserTabs } from './syncBrowserTabs';

/** Connects the store to the server. Runs once, after the stored state is loaded and before any screen. */
export function startSession(serverUrl: string): void {
  setServerUrl(serverUrl);
  setSessionExpiryHandler(() => store.dispatch(expireSession()));
  if (selectIsSignedIn(store.getState())) resumeTokenSession();
  monitorConnection();
  // The system may end the app, or the user may close the tab, before the next scheduled write.
  AppState.addEventListener('change', () => void persistor.flush());
  if (Platform.OS === 'web') syncBrowserTabs();
}
