import type { ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { KeyboardProvider, OfflineContext, ToastHost } from './components';
import { useIsOnline } from './hooks/useConnection';
import { LanguageProvider } from './i18n';
import { useAppSelector } from './store/hooks';
import { selectLanguage, selectThemeMode } from './store/preferencesSlice';
import { DirectionView, ThemeProvider, useAppFonts } from './theme';

const styles = StyleSheet.create({ root: { flex: 1 } });

/** Supplies the design system with the stored language, theme and connection state. */
export function AppProviders({ children }: { children: ReactNode }) {
  const language = useAppSelector(selectLanguage);
  const themeMode = useAppSelector(selectThemeMode);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const isOnline = useIsOnline();
  if (!useAppFonts()) return null;

  return (
    <LanguageProvider language={language}>
      <ThemeProvider colorScheme={themeMode === 'system' ? systemScheme : themeMode}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <OfflineContext value={!isOnline}>
              <DirectionView style={styles.root}>
                {children}
                <ToastHost />
              </DirectionView>
            </OfflineContext>
          </KeyboardProvider>
        </SafeAreaProvider>
      </ThemeProvider>
    </LanguageProvider>
  );
}
