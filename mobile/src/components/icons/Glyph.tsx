import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import type { IconName } from './glyphs';

export interface GlyphProps {
  name: IconName;
  size: number;
  color: string;
}

export function Glyph(props: GlyphProps) {
  return <MaterialDesignIcons {...props} />;
}
