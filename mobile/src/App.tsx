// Must be the first import: it starts downloads that overlap the evaluation of the others.
import './preloadAssets';
import * as SplashScreen from 'expo-splash-screen';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { AppProviders } from './AppProviders';
import { GestureRoot } from './navigation/GestureRoot';
import { RootNavigator } from './navigation/RootNavigator';
import { PushGatewayContext, type PushGateway } from './services/pushGateway';
import { startSession } from './store/startSession';
import { persistor, store } from './store/store';

// The splash screen stays until the stored language is known, so the first frame has the right direction.
void SplashScreen.preventAutoHideAsync();

interface AppProps {
  /** The server's origin, such as `https://nahar.example`. */
  serverUrl: string;
  /** Without one, notifications arrive only while the app is open. */
  pushGateway?: PushGateway;
}

export function App({ serverUrl, pushGateway }: AppProps) {
  return (
    <Provider store={store}>
      <PersistGate persistor={persistor} onBeforeLift={() => startSession(serverUrl)}>
        <PushGatewayContext value={pushGateway}>
          <GestureRoot>
            <AppProviders>
              <RootNavigator />
            </AppProviders>
          </GestureRoot>
        </PushGatewayContext>
      </PersistGate>
    </Provider>
  );
}
