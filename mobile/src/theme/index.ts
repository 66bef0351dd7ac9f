export { createStyles } from './createStyles';
export { createStyleVariants } from './createStyleVariants';
export { DirectionView, useDirection } from './direction';
export type { Theme, Tone } from './themes';
export { ThemeProvider, useTheme } from './ThemeProvider';
export { useAppFonts } from './useAppFonts';
export { useIsWide } from './useIsWide';
export { useNavigationTheme } from './useNavigationTheme';
