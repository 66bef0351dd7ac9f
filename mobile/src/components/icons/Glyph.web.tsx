import { Text } from 'react-native';
import { ICON_FONT_FAMILY } from '../../theme/fonts';
import type { GlyphProps } from './Glyph';
import { ICON_GLYPHS } from './glyphs';

/** Draws from the app's glyph list, so the library's map of 7,000 icons stays out of the web bundle. */
export function Glyph({ name, size, color }: GlyphProps) {
  return (
    <Text
      style={{ fontFamily: ICON_FONT_FAMILY, fontSize: size, lineHeight: size, color, userSelect: 'none' }}
    >
      {String.fromCodePoint(ICON_GLYPHS[name])}
    </Text>
  );
}
