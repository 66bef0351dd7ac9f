import { SPACING, type SpacingName } from '@nahar/shared/tokens/metrics';
import { StyleSheet, type ViewStyle } from 'react-native';

/** Registered styles, because on the web an inline `padding` would override a caller's `paddingHorizontal`. */
function createSpacingStyles(property: 'gap' | 'padding'): Partial<Record<SpacingName, ViewStyle>> {
  const entries = Object.entries(SPACING).filter(([, size]) => size > 0);
  return StyleSheet.create(Object.fromEntries(entries.map(([name, size]) => [name, { [property]: size }])));
}

export const GAP_STYLES = createSpacingStyles('gap');
export const PADDING_STYLES = createSpacingStyles('padding');
