import { COLORS, GRADIENTS, ORDER_STATUS_COLORS, type ColorScheme } from '@nahar/shared/tokens/colors';
import { FONT_SIZE, RADIUS, SIZES, SPACING } from '@nahar/shared/tokens/metrics';
import { FONT_FAMILIES } from './fonts';

function createTheme(scheme: ColorScheme) {
  return {
    scheme,
    colors: COLORS[scheme],
    gradients: GRADIENTS[scheme],
    statusColors: ORDER_STATUS_COLORS,
    spacing: SPACING,
    radius: RADIUS,
    sizes: SIZES,
    fontSize: FONT_SIZE,
    fonts: FONT_FAMILIES,
  };
}

export type Theme = ReturnType<typeof createTheme>;

/** The colour roles that text and icons may take. */
export type Tone =
  'text' | 'secondary' | 'muted' | 'accent' | 'info' | 'success' | 'warning' | 'error' | 'onBrand' | 'white';

export const THEMES: Record<ColorScheme, Theme> = { dark: createTheme('dark'), light: createTheme('light') };
