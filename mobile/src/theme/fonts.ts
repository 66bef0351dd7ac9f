import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_500Medium } from '@expo-google-fonts/ibm-plex-sans-arabic/500Medium';
import { IBMPlexSansArabic_700Bold } from '@expo-google-fonts/ibm-plex-sans-arabic/700Bold';
import { Platform } from 'react-native';

export const TEXT_FONT_ASSETS = {
  IBMPlexSansArabic_400Regular,
  IBMPlexSansArabic_500Medium,
  IBMPlexSansArabic_700Bold,
};

export const ICON_FONT_FAMILY = 'MaterialDesignIcons';

/** A browser draws text in the fallback family while the font downloads. */
function withFallback(family: keyof typeof TEXT_FONT_ASSETS): string {
  return Platform.OS === 'web' ? `${family}, system-ui, sans-serif` : family;
}

export const FONT_FAMILIES = {
  regular: withFallback('IBMPlexSansArabic_400Regular'),
  medium: withFallback('IBMPlexSansArabic_500Medium'),
  bold: withFallback('IBMPlexSansArabic_700Bold'),
};
