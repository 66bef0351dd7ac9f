import { getStoredState } from 'redux-persist';
import { storedStateReceived, type RootState } from './rootReducer';
import { PERSIST_CONFIG, persistor, store } from './store';

async function adoptStoredState() {
  const storedState = (await getStoredState(PERSIST_CONFIG)) as Partial<RootState> | undefined;
  // Writing the adopted state back could overwrite a newer change from the other tab.
  persistor.pause();
  if (storedState?.session?.user?.id === store.getState().session.user?.id) {
    store.dispatch(storedStateReceived(storedState ?? {}));
    persistor.persist();
  } else {
    // The shared refresh cookie now belongs to another user, or to nobody.
    window.location.reload();
  }
}

/** Tabs share one storage. Without this, a tab would overwrite it with an outdated cart or account. */
export function syncBrowserTabs(): void {
  window.addEventListener('storage', ({ key }) => {
    if (key === `persist:${PERSIST_CONFIG.key}`) void adoptStoredState();
  });
}
