import { useIsFocused } from '@react-navigation/native';
import { Component, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenOpeningProvider } from '../components/layout/screenOpening';
import { clearTextSelection, HIDDEN_SCREEN_STYLE } from './hiddenScreen';
import { ScreenError } from './ScreenError';

class ScreenErrorBoundary extends Component<{ children: ReactNode }, { error: unknown }> {
  override state = { error: null };

  static getDerivedStateFromError(error: unknown) {
    return { error };
  }

  override render() {
    const { error } = this.state;
    if (error === null) return this.props.children;
    return <ScreenError error={error} onRetry={() => this.setState({ error: null })} />;
  }
}

function ScreenVisibility({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  useLayoutEffect(() => {
    if (!isFocused) clearTextSelection();
  }, [isFocused]);
  return <View style={[styles.screen, !isFocused && HIDDEN_SCREEN_STYLE]}>{children}</View>;
}

/** A navigator's `screenLayout`: confines a rendering error to its screen. */
export function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return (
    <ScreenVisibility>
      <ScreenErrorBoundary>
        <ScreenOpeningProvider>{children}</ScreenOpeningProvider>
      </ScreenErrorBoundary>
    </ScreenVisibility>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
