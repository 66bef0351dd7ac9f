import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { App } from './src/App';
import { registerServiceWorker } from './src/services/serviceWorker.service';

const serverUrl = Platform.OS === 'web' ? window.location.origin : process.env.EXPO_PUBLIC_SERVER_URL;
if (!serverUrl) throw new Error('EXPO_PUBLIC_SERVER_URL must be set when the phone app is bundled.');

registerRootComponent(() => createElement(App, { serverUrl }));

if (Platform.OS === 'web') registerServiceWorker();
