import { useFonts } from 'expo-font';
import { TEXT_FONT_ASSETS } from './fonts';

/** Loads the fonts and returns true once the app can render. After a load error the system font is used. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(TEXT_FONT_ASSETS);
  return isLoaded || error !== null;
}
