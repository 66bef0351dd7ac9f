import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from './ThemeProvider';

export function useNavigationTheme(): NavigationTheme {
  const { scheme, colors } = useTheme();
  return useMemo(
    () => ({
      dark: scheme === 'dark',
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.brand,
        background: colors.page,
        card: colors.raised,
        text: colors.text,
        border: colors.divider,
        notification: colors.brand,
      },
    }),
    [scheme, colors],
  );
}
