import { useLocales } from 'expo-localization';

/** Returns the language code of the device's first locale, such as `en`. */
export function useDeviceLanguage(): string | null {
  return useLocales()[0].languageCode;
}
