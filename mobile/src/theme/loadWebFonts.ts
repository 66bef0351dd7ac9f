import iconFont from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { FontDisplay, loadAsync, type FontSource } from 'expo-font';
import { ICON_FONT_FAMILY, TEXT_FONT_ASSETS } from './fonts';

const FONT_SOURCES: Record<string, FontSource> = {
  ...Object.fromEntries(
    Object.entries(TEXT_FONT_ASSETS).map(([family, uri]) => [family, { uri, display: FontDisplay.SWAP }]),
  ),
  [ICON_FONT_FAMILY]: { uri: iconFont, display: FontDisplay.BLOCK },
};

/** Starts the browser's font downloads. After a load error the system font is used. */
export function loadWebFonts(): void {
  loadAsync(FONT_SOURCES).catch(() => undefined);
}
