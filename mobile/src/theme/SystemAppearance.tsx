import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import type { Theme } from './themes';

/** Applies the theme to the status bar and the window background. */
export function SystemAppearance({ theme }: { theme: Theme }) {
  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.page);
  }, [theme]);

  return <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />;
}
