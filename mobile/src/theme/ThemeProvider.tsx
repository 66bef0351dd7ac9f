import type { ColorScheme } from '@nahar/shared/tokens/colors';
import { createContext, useContext, type ReactNode } from 'react';
import { SystemAppearance } from './SystemAppearance';
import { THEMES, type Theme } from './themes';

const ThemeContext = createContext(THEMES.dark);

export function ThemeProvider({ colorScheme, children }: { colorScheme: ColorScheme; children: ReactNode }) {
  const theme = THEMES[colorScheme];
  return (
    <ThemeContext value={theme}>
      <SystemAppearance theme={theme} />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
