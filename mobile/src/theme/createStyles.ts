import { StyleSheet } from 'react-native';
import { useTheme } from './ThemeProvider';
import type { Theme } from './themes';

/** Returns a hook that gives the style sheet for the current theme. Each sheet is built once. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets: Partial<Record<Theme['scheme'], Styles>> = {};

  function getSheet(theme: Theme): Styles {
    return (sheets[theme.scheme] ??= StyleSheet.create<Styles>(buildStyles(theme)));
  }

  return function useStyles() {
    return getSheet(useTheme());
  };
}
