import type { ExpoConfig } from 'expo/config';
import arabicStrings from './locales/ar.json';

const APPLICATION_ID = 'iq.nahar.app';
/** The dark theme's page colour. Expo loads this file without a bundler, so it cannot import the tokens. */
const BACKGROUND_COLOR = '#0C1F3F';

/** Shared https links open the app once the server's domain lists it. */
const linkHost = /^https:\/\/([^/:]+)/.exec(process.env.EXPO_PUBLIC_SERVER_URL ?? '')?.[1];
const linkHosts = linkHost ? [linkHost] : [];

const config: ExpoConfig = {
  name: 'Nahar',
  slug: 'nahar',
  scheme: 'nahar',
  version: '1.2.1',
  icon: './assets/icon.png',
  backgroundColor: BACKGROUND_COLOR,
  userInterfaceStyle: 'automatic',
  locales: { ar: './locales/ar.json', en: './locales/en.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...arabicStrings.ios,
      CFBundleDevelopmentRegion: 'ar',
      CFBundleAllowMixedLocalizations: true,
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BACKGROUND_COLOR },
    softwareKeyboardLayoutMode: 'resize',
    // React Navigation handles the back button through BackHandler, which predictive back bypasses.
    predictiveBackGestureEnabled: false,
    // A restored backup would hold the stored user without the keystore entry that protects the tokens.
    allowBackup: false,
    // Expo's template and react-native-blob-util declare these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
    ],
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: ['/products', '/stores', '/orders', '/learn'].map((pathPrefix) => ({
        scheme: 'https',
        host,
        pathPrefix,
      })),
    })),
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    'expo-font',
    'expo-image',
    'expo-localization',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: BACKGROUND_COLOR },
    ],
  ],
};

export default config;
