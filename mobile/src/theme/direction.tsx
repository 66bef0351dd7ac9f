import { Platform, View, type ViewProps } from 'react-native';
import { useLanguage } from '../i18n/LanguageProvider';

type Direction = 'rtl' | 'ltr';

export function useDirection(): { direction: Direction; isRtl: boolean } {
  const isRtl = useLanguage() === 'ar';
  return { direction: isRtl ? 'rtl' : 'ltr', isRtl };
}

/** Lays its children out in `direction`, by default that of the language. A change needs no restart. */
export function DirectionView({ direction, style, ...viewProps }: ViewProps & { direction?: Direction }) {
  const languageDirection = useDirection().direction;
  const dir = direction ?? languageDirection;
  const directionProps = Platform.OS === 'web' ? { dir, style } : { style: [style, { direction: dir }] };
  return <View {...viewProps} {...directionProps} />;
}
