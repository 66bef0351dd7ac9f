import { App } from '@nahar/mobile/src/App';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { localPushGateway } from './localPushGateway';

const apiPort = process.env.EXPO_PUBLIC_API_PORT ?? '3000';

// The API runs on the machine that serves the bundle. In a browser, the same host name keeps the cookie same-site.
const { hostname } =
  Platform.OS === 'web' ? window.location : new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);

registerRootComponent(() =>
  createElement(App, { serverUrl: `http://${hostname}:${apiPort}`, pushGateway: localPushGateway }),
);
